import type { FormSummary } from '@intray/core/api/routes/forms';
import { dayIn } from '@intray/core/calendar/time-zones';
import { chooseLanguage } from '@intray/core/languages/choose-language';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../designer/typed-fields';
import { useForms } from '../forms/queries';
import { useLanguageName } from '../languages/names';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMember } from '../sign-in/queries';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { asOptions, Select } from '../ui/select';

interface Props {
  offers: (form: FormSummary) => boolean;
  onBegin?: () => void;
  onClose: () => void;
}

/** Asks what must be known of a paper form before its answers are typed in. */
export function EnterDialog({ offers, onBegin, onClose }: Props): ReactNode {
  const { t } = useTranslation('casework', { keyPrefix: 'enter' });
  const goTo = useGoTo();
  const nameOf = useLanguageName();
  const { timeZone, defaultLanguage } = useMember().organisation;
  const [today] = useState(() => dayIn(timeZone, new Date()));
  const forms = useForms().data?.filter(offers) ?? [];
  const [formId, setFormId] = useState<string>();
  const form = forms.find(({ id }) => id === formId) ?? forms[0];
  const [receivedOn, setReceivedOn] = useState<string | undefined>(today);
  const [isReadable, setIsReadable] = useState(true);
  const [chosenLanguage, setLanguage] = useState<string>();
  const languages = form?.languages ?? [];
  const language = chooseLanguage(languages, [chosenLanguage, defaultLanguage]) ?? languages[0];
  const isPossible = receivedOn !== undefined && receivedOn >= '2000' && receivedOn <= today;

  function begin(): void {
    if (!form || !isReadable || !isPossible) return;
    onClose();
    onBegin?.();
    goTo(to.fill(form.id, { receivedOn, filledIn: language }));
  }

  return (
    <Dialog title={t('title')} action={{ label: t('begin'), onPress: begin }} onClose={onClose}>
      <Hint>{t('hint')}</Hint>
      <Select label={t('form')} options={asOptions(forms)} value={form?.id} onChange={setFormId} />
      <DateField
        label={t('receivedOn')}
        isRequired
        error={isPossible ? undefined : t('notPossible')}
        value={receivedOn}
        onChange={setReceivedOn}
        onReadable={setIsReadable}
      />
      {languages.length > 1 && (
        <Select
          label={t('language')}
          hint={t('languageHint')}
          options={languages.map((value) => ({ value, label: nameOf(value) }))}
          value={language}
          onChange={setLanguage}
        />
      )}
    </Dialog>
  );
}
