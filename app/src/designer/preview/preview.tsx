import { pageOf } from '@intray/core/designing/add';
import { voiceOf } from '@intray/core/filling/voice';
import { isOnOfficePage } from '@intray/core/forms/fields';
import { formLanguage } from '@intray/core/forms/form-language';
import { appendOfficePage, omitOfficeFields } from '@intray/core/forms/office';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditorState } from '../../drafting/editor-context';
import { LanguageMenu } from '../../filling/language-menu';
import { Sheet, SurroundingsProvider, type Surroundings } from '../../filling/surroundings';
import { Trial } from '../../filling/trial';
import { Button } from '../../ui/button';
import { Pane, Row } from '../../ui/layout';
import { RevealingScroll } from '../../ui/revealing-scroll';
import { useTheme } from '../../ui/theme';
import { PreviewPage } from './preview-page';

const WIDTHS = { phone: 390, tablet: 768 };

export function Preview(): ReactNode {
  const { t, i18n } = useTranslation('designer');
  const { isCompact, gutter } = useTheme();
  const definition = useDefinition();
  const page =
    useEditorState(({ draft, selection }) => pageOf(draft.definition, selection)) ??
    definition.pages[0];
  const [device, setDevice] = useState<keyof typeof WIDTHS>('tablet');
  const [isTrying, setIsTrying] = useState(false);
  const [chosenLanguage, setLanguage] = useState<string>();

  const language = formLanguage(definition, [chosenLanguage, i18n.language]);
  const { defaultLanguage, texts } = definition;
  const isNarrow = isCompact || device === 'phone';
  const surroundings = useMemo(
    (): Surroundings => ({
      voice: voiceOf(
        { defaultLanguage },
        language,
        respondentTexts({ defaultLanguage, texts }, language),
      ),
      isNarrow,
    }),
    [defaultLanguage, language, texts, isNarrow],
  );

  return (
    <Pane ground="canvas" role="region" aria-label={t('preview')}>
      <Row wrap justify="center" style={{ paddingTop: 12, paddingBottom: 4 }}>
        {!isCompact && (
          <>
            <Button
              label={t('phone')}
              icon={Smartphone}
              isSelected={device === 'phone'}
              onPress={() => setDevice('phone')}
            />
            <Button
              label={t('tablet')}
              icon={Tablet}
              isSelected={device === 'tablet'}
              onPress={() => setDevice('tablet')}
            />
          </>
        )}
        <LanguageMenu languages={definition.languages} language={language} onChange={setLanguage} />
        <Button label={t('tryIt')} icon={Play} onPress={() => setIsTrying(true)} />
      </Row>
      <RevealingScroll isCentred maxWidth={WIDTHS[device] + 2 * gutter}>
        <SurroundingsProvider value={surroundings}>
          <Sheet>{page && <PreviewPage definition={definition} page={page} />}</Sheet>
        </SurroundingsProvider>
      </RevealingScroll>
      {isTrying && (
        <Trial
          title={t('tryIt')}
          definition={
            page && isOnOfficePage({ page })
              ? appendOfficePage(definition)
              : omitOfficeFields(definition)
          }
          firstStep={page?.key}
          onClose={() => setIsTrying(false)}
        />
      )}
    </Pane>
  );
}
