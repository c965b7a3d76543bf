import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import DevMenu from './DevMenu';
import { getInitialOptions, prepareLaunch } from './launch';

/** Runs App on stand-ins, and launches it again whenever the dev menu changes an option. */
export default function DevApp() {
  const [options, setOptions] = useState(getInitialOptions);
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    prepareLaunch(options).then(
      (adapters) => setLaunch({ adapters }),
      (error) => setLaunch({ error }),
    );
  }, [options]);

  function relaunchApp(changes) {
    const entitlement = launch.adapters?.entitlements.getSettings().state;
    setLaunch(null);
    setOptions({ ...options, scenario: null, entitlement, ...changes });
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
