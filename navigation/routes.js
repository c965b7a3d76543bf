import AdjustProtocolScreen from '../screens/AdjustProtocolScreen';
import BackupScreen from '../screens/BackupScreen';
import BaselineDetailScreen from '../screens/BaselineDetailScreen';
import BaselineTestScreen from '../screens/BaselineTestScreen';
import CheckInScreen from '../screens/CheckInScreen';
import CheckInDetailScreen from '../screens/CheckInDetailScreen';
import DeleteDataScreen from '../screens/DeleteDataScreen';
import EquipmentScreen from '../screens/EquipmentScreen';
import HistoryScreen from '../screens/HistoryScreen';
import LegalScreen from '../screens/LegalScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PaywallScreen from '../screens/PaywallScreen';
import ProgressScreen from '../screens/ProgressScreen';
import ProtocolDetailScreen from '../screens/ProtocolDetailScreen';
import ProtocolsScreen from '../screens/ProtocolsScreen';
import RestoreScreen from '../screens/RestoreScreen';
import RpeEntryScreen from '../screens/RpeEntryScreen';
import ScheduleScreen from '../screens/ScheduleScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import SessionResultScreen from '../screens/SessionResultScreen';
import SessionTimerScreen from '../screens/SessionTimerScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SetupGuideScreen from '../screens/SetupGuideScreen';
import TodayScreen from '../screens/TodayScreen';
import TweakDetailScreen from '../screens/TweakDetailScreen';
import TweakEditScreen from '../screens/TweakEditScreen';
import TweakEntryScreen from '../screens/TweakEntryScreen';
import WarmUpScreen from '../screens/WarmUpScreen';
import WhyScreen from '../screens/WhyScreen';

// iOS 26 swipes back from anywhere on the screen, which would end a running timer.
const NO_SWIPE_BACK = { gestureEnabled: false };

/** The screens that exist behind each gate. The first of a list is its root. */
export const ROUTES_BY_GATE = {
  paywall: [
    { name: 'Paywall', component: PaywallScreen },
    { name: 'Legal', component: LegalScreen },
    { name: 'DeleteData', component: DeleteDataScreen },
  ],
  onboarding: [
    { name: 'Onboarding', component: OnboardingScreen },
    { name: 'BaselineTest', component: BaselineTestScreen, options: NO_SWIPE_BACK },
    { name: 'SetupGuide', component: SetupGuideScreen },
    { name: 'Why', component: WhyScreen },
    { name: 'Restore', component: RestoreScreen },
    { name: 'Legal', component: LegalScreen },
  ],
  training: [
    { name: 'Today', component: TodayScreen },
    { name: 'CheckIn', component: CheckInScreen },
    { name: 'TweakEntry', component: TweakEntryScreen },
    { name: 'TweakDetail', component: TweakDetailScreen },
    { name: 'TweakEdit', component: TweakEditScreen },
    { name: 'WarmUp', component: WarmUpScreen, options: NO_SWIPE_BACK },
    { name: 'SessionTimer', component: SessionTimerScreen, options: NO_SWIPE_BACK },
    { name: 'RpeEntry', component: RpeEntryScreen, options: NO_SWIPE_BACK },
    { name: 'SessionResult', component: SessionResultScreen },
    { name: 'Protocols', component: ProtocolsScreen },
    { name: 'ProtocolDetail', component: ProtocolDetailScreen },
    { name: 'AdjustProtocol', component: AdjustProtocolScreen },
    { name: 'SetupGuide', component: SetupGuideScreen },
    { name: 'Why', component: WhyScreen },
    { name: 'Progress', component: ProgressScreen },
    { name: 'History', component: HistoryScreen },
    { name: 'SessionDetail', component: SessionDetailScreen },
    { name: 'CheckInDetail', component: CheckInDetailScreen },
    { name: 'BaselineDetail', component: BaselineDetailScreen },
    { name: 'Settings', component: SettingsScreen },
    { name: 'Equipment', component: EquipmentScreen },
    { name: 'Schedule', component: ScheduleScreen },
    { name: 'BaselineTest', component: BaselineTestScreen, options: NO_SWIPE_BACK },
    { name: 'Backup', component: BackupScreen },
    { name: 'Restore', component: RestoreScreen },
    { name: 'Legal', component: LegalScreen },
    { name: 'DeleteData', component: DeleteDataScreen },
  ],
};
