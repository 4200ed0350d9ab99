import { Platform, type ViewProps } from 'react-native';

/** iOS ignores the `tablist` and `tab` roles. VoiceOver calls the children of a `tabbar` tabs. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
