import { registerRootComponent } from 'expo';
import { audio } from './adapters/audio';
import { clock } from './adapters/clock';
import { entitlements } from './adapters/entitlements';
import { files } from './adapters/files';
import { haptics } from './adapters/haptics';
import { identifiers } from './adapters/identifiers';
import { keepAwake } from './adapters/keepAwake';
import { lifecycle } from './adapters/lifecycle';
import { links } from './adapters/links';
import { reminders } from './adapters/reminders';
import { splash } from './adapters/splash';
import { sqlite } from './adapters/sqlite';
import TimePicker from './adapters/TimePicker';
import App from './App';

const adapters = {
  audio,
  clock,
  entitlements,
  files,
  haptics,
  identifiers,
  keepAwake,
  lifecycle,
  links,
  reminders,
  splash,
  sqlite,
  TimePicker,
};

function ProductionApp() {
  return <App adapters={adapters} />;
}

// App hides the splash screen once its first screen can draw.
splash.keepVisible();
registerRootComponent(ProductionApp);
