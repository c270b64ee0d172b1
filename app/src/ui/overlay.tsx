import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, themedStyles, useTheme } from './theme';

interface Props {
  label: string;
  onClose: () => void;
  /** Where the panel goes on a wide screen. On a phone it is always a sheet from the bottom. */
  placement: ViewStyle;
  /** Whether the screen behind it is dimmed on a wide screen too. */
  dims?: boolean;
  /** Takes all the height that it may, for content that scrolls by itself. */
  isTall?: boolean;
  children: ReactNode;
}

/** A panel above the screen. It holds the focus, and closes on Escape or Back. */
export function Overlay({ label, onClose, placement, dims, isTall, children }: Props): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Else the click that follows a touch would land on whatever lay beneath.
            event.preventDefault();
            // A dialog may hold typed work, which a stray press must not throw away.
            if (!dims) onClose();
          }}
          style={[StyleSheet.absoluteFill, (dims || isCompact) && styles.dimmed]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isTall && styles.tall,
            isCompact ? [styles.sheet, { paddingBottom: bottom }] : placement,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours, isCompact }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: isCompact ? 'flex-end' : 'center' },
  dimmed: { backgroundColor: colours.scrim },
  panel: {
    maxHeight: '88%',
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
    boxShadow: '0 12px 32px #17202b29',
  },
  tall: { height: '88%' },
  sheet: { width: '100%', borderWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
