import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Stack';
import {Text} from 'components/Text';
import {colors, radii, sizes, spacing} from 'theme/tokens';
import {useIsLastHost} from './useIsLastHost';

type ToastType = 'success' | 'info' | 'error';

/** The toast that has not timed out yet. */
let activeToast: ToastShowParams | null = null;

/** Shows `message` briefly, and announces it to screen readers. */
export function showToast(type: ToastType, message: string): void {
  const toast: ToastShowParams = {
    type,
    text1: message,
    visibilityTime: type === 'error' ? 5000 : 2500,
    onHide() {
      if (activeToast === toast) {
        activeToast = null;
      }
    },
  };
  activeToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

function createRenderer(icon: IconName, color: string): ToastConfig[string] {
  return ({text1, isVisible}) =>
    isVisible ? (
      <Row gap="sm" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text weight="bold" style={styles.message}>
          {text1}
        </Text>
      </Row>
    ) : null;
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: createRenderer('check-circle', colors.success),
  info: createRenderer('information', colors.info),
  error: createRenderer('alert-circle', colors.warning),
};

/**
 * Shows toasts below the header, so that its buttons stay reachable. A modal
 * covers the app's host and needs its own. Only the last host is active,
 * because the library would choose the one that rendered last.
 */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isLastHost = useIsLastHost();
  useEffect(() => {
    if (isLastHost && activeToast) {
      Toast.show(activeToast);
    }
  }, [isLastHost]);
  return isLastHost ? (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.button + spacing.md}
    />
  ) : null;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.track,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  message: {flexShrink: 1},
});
