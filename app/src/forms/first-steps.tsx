import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMay } from '../sign-in/queries';
import { Icon } from '../ui/icon';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useFirstSteps } from './queries';

/** The way to a new organisation's first live form. It goes once something has arrived. */
export function FirstSteps({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'firstSteps' });
  const styles = useStyles();
  const goTo = useGoTo();
  const mayInvite = useMay('administer');
  const progress = useFirstSteps().data;
  if (!progress || progress.hasSubmissions) return null;

  const { form, hasColleagues } = progress;
  const steps = [
    { label: t('create'), isDone: form !== null, onPress: onCreate },
    {
      label: t('publish'),
      isDone: form?.isPublished,
      disabled: !form,
      onPress: () => form && goTo(to.form(form.id)),
    },
    ...(mayInvite
      ? [
          {
            label: t('invite'),
            isDone: hasColleagues,
            onPress: () => goTo(to.settingsSection('users')),
          },
        ]
      : []),
    {
      label: t('fill'),
      isDone: false,
      disabled: !form?.isPublished,
      onPress: () => form && goTo(to.fill(form.id)),
    },
  ];

  return (
    <Stack gap={2} role="region" aria-label={t('title')} style={styles.frame}>
      <Text variant="strong" level={2}>
        {t('title')}
      </Text>
      <Row wrap align="stretch">
        {steps.map(({ label, isDone, ...press }, index) => (
          <Touchable key={label} {...press} style={styles.step}>
            <View
              role={isDone ? 'img' : undefined}
              aria-label={isDone ? t('done') : undefined}
              style={[styles.number, isDone && styles.done]}
            >
              {isDone ? (
                <Icon glyph={Check} ink="onAccent" size={14} />
              ) : (
                <Text variant="caption" ink="accent">
                  {index + 1}
                </Text>
              )}
            </View>
            <Text ink={isDone ? 'muted' : 'ink'} style={flex.fill}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  frame: {
    padding: gutter,
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.canvas,
  },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 220,
    gap: 10,
    padding: 10,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.selection,
  },
  done: { backgroundColor: colours.accent },
}));
