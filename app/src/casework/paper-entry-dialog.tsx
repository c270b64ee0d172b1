import { isValidReceiptDate } from '@intray/core/answers/today';
import type { FormSummary } from '@intray/core/api/routes/forms';
import { dayIn } from '@intray/core/calendar/time-zones';
import { chooseLanguage } from '@intray/core/languages/choose-language';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForms } from '../forms/queries';
import { useLanguageName } from '../languages/names';
import { useGoTo } from '../shell/links';
import { to } from '../shell/routes';
import { useMember } from '../sign-in/queries';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { asOptions, Select } from '../ui/select';
import { DateField } from '../ui/typed-fields';

interface Props {
  filterForm: (form: FormSummary) => boolean;
  onStart?: () => void;
  onClose: () => void;
}

/** Collects the form, date of receipt and language, then navigates to the fill screen. */
export function PaperEntryDialog({ filterForm, onStart, onClose }: Props): ReactNode {
  const { t } = useTranslation('casework', { keyPrefix: 'enter' });
  const goTo = useGoTo();
  const getLanguageName = useLanguageName();
  const { timeZone, defaultLanguage } = useMember().organisation;
  const [today] = useState(() => dayIn(timeZone, new Date()));
  const forms = useForms().data?.filter(filterForm) ?? [];
  const [formId, setFormId] = useState<string>();
  const form = forms.find(({ id }) => id === formId) ?? forms[0];
  const [receivedOn, setReceivedOn] = useState<string | undefined>(today);
  const [isParseable, setIsParseable] = useState(true);
  const [selectedLanguage, setLanguage] = useState<string>();
  const languages = form?.languages ?? [];
  const language = chooseLanguage(languages, [selectedLanguage, defaultLanguage]) ?? languages[0];
  const isValidDate = receivedOn !== undefined && isValidReceiptDate(receivedOn, today);

  function startEntry(): void {
    if (!form || !isParseable || !isValidDate) return;
    onClose();
    onStart?.();
    goTo(to.fill(form.id, { receivedOn, respondentLanguage: language }));
  }

  return (
    <Dialog
      title={t('title')}
      action={{ label: t('begin'), onPress: startEntry }}
      onClose={onClose}
    >
      <Hint>{t('hint')}</Hint>
      <Select label={t('form')} options={asOptions(forms)} value={form?.id} onChange={setFormId} />
      <DateField
        label={t('receivedOn')}
        isRequired
        error={isValidDate ? undefined : t('notPossible')}
        value={receivedOn}
        onChange={setReceivedOn}
        onReadable={setIsParseable}
      />
      {languages.length > 1 && (
        <Select
          label={t('language')}
          hint={t('languageHint')}
          options={languages.map((value) => ({ value, label: getLanguageName(value) }))}
          value={language}
          onChange={setLanguage}
        />
      )}
    </Dialog>
  );
}
