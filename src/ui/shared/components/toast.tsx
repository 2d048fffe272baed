import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastContent = { message: string; action?: { label: string; onPress: () => void } };

const TAB_BAR_CLEARANCE = 72;

export function showToast(content: ToastContent): void {
  // The library lifts a toast above the keyboard only on iOS.
  if (Platform.OS === 'android') Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: 'message', props: content, visibilityTime: content.action ? 6000 : 4000 });
}

function ToastMessage({ message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const toastConfig: ToastConfig = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...(props as ToastContent)} /> : null),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md + 2 },
  action: { justifyContent: 'center' },
}));
