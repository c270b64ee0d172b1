import type { Reply } from '@intray/core/api/routes';
import type { DirectoryStep } from '@intray/core/api/routes/directory';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { Stack } from '../ui/layout';
import { useFailureWords } from '../workflow/call-words';

interface Props {
  report: Reply<'POST /directory/test'>;
  steps: DirectoryStep[];
}

/** Each step up to the first that failed. */
export function TestReport({ report, steps }: Props): ReactNode {
  const { t } = useTranslation('directory');
  const cause = useFailureWords()(report);
  const names = { person: report.person, groups: report.groups.join(', ') };
  return (
    <Stack gap={1}>
      {steps
        .slice(0, report.passed.length + 1)
        .map((step) =>
          report.passed.includes(step) ? (
            <Banner key={step} tone="green" icon={Check} message={t(`passed.${step}`, names)} />
          ) : (
            <Banner key={step} tone="red" message={t(`failed.${step}`)} />
          ),
        )}
      {cause ? <Banner tone="red" message={cause} /> : null}
    </Stack>
  );
}
