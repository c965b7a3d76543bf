import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import DevMenu from './DevMenu';
import { getInitialOptions, prepareLaunch } from './launch';

/** Runs App on stand-ins, and launches it again whenever the dev menu changes an option. */
export default function DevApp() {
  const [options, setOptions] = useState(getInitialOptions);
  // Fast Refresh runs effects again, so the launch starts outside one and loads its scenario once.
  const [adaptersPromise, setAdaptersPromise] = useState(() => prepareLaunch(options));
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    adaptersPromise.then(
      (adapters) => setLaunch({ adapters }),
      (error) => setLaunch({ error }),
    );
  }, [adaptersPromise]);

  function relaunchApp(changes) {
    const entitlement = launch.adapters?.entitlements.getSettings().state;
    const nextOptions = { ...options, scenario: null, entitlement, ...changes };
    setLaunch(null);
    setOptions(nextOptions);
    setAdaptersPromise(prepareLaunch(nextOptions));
  }

  if (launch === null) return <ActivityIndicator size="large" style={styles.app} />;
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        {launch.error ? <Text>{String(launch.error)}</Text> : <App adapters={launch.adapters} />}
      </View>
      {options.menu === 'visible' && (
        <DevMenu options={options} adapters={launch.adapters} onChange={relaunchApp} />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
