import { previewItems } from '@intray/core/designing/preview';
import type { Item } from '@intray/core/filling/items';
import { isOnOfficePage } from '@intray/core/forms/fields';
import type { Definition, Page } from '@intray/core/forms/schema';
import { fillIn } from '@intray/core/respondent-texts/wording';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../drafting/editor-context';
import { useNames } from '../../drafting/names';
import { Cell, Grid } from '../../filling/grid';
import { Markdown } from '../../filling/markdown';
import { Question } from '../../filling/questions/question';
import { SectionHeading } from '../../filling/section-heading';
import { useSurroundings } from '../../filling/surroundings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Hint } from '../../ui/labelled';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Inert, Selectable } from './selectable';

function PreviewItems({ items }: { items: Item[] }): ReactNode {
  // By position, since a key changes while its label is typed.
  return (
    <Grid>
      {items.map((item, index) => (
        <PreviewItem key={index} {...item} />
      ))}
    </Grid>
  );
}

const PreviewItem = memo(function PreviewItem(item: Item): ReactNode {
  const { t } = useTranslation('designer');
  const { texts } = useSurroundings().voice;
  const name = useNames().field(item.field);
  const label = item.label || name;
  return (
    <Cell field={item.field}>
      <Selectable field={item.field}>
        <Inert>
          {item.kind === 'question' && <Question {...item} label={label} />}
          {item.kind === 'note' && <Markdown source={label} />}
          {item.kind === 'section' &&
            (item.label ? <SectionHeading {...item} /> : <Hint>{name}</Hint>)}
        </Inert>
        {item.kind === 'section' &&
          (item.items.length > 0 ? (
            <PreviewItems items={item.items} />
          ) : (
            <Inert>
              <Hint>{t('emptySection')}</Hint>
            </Inert>
          ))}
        {item.kind === 'section' && item.field.repeat && (
          <Inert>
            <Row>
              <Button label={texts.addAnotherRow} icon={Plus} onPress={() => undefined} />
            </Row>
          </Inert>
        )}
      </Selectable>
    </Cell>
  );
});

export function PreviewPage({
  definition,
  page,
}: {
  definition: Definition;
  page: Page;
}): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const { voice } = useSurroundings();
  const { texts, localise } = voice;
  const { pages } = definition;
  const index = pages.indexOf(page);
  const hasSteps = pages.length > 1 && !isOnOfficePage({ page });
  const [previous, next] = [pages[index - 1], pages[index + 1]];

  return (
    <>
      <Stack>
        <Hint>
          {isOnOfficePage({ page })
            ? t('staffOnly')
            : hasSteps && fillIn(texts.step, { step: index + 1, steps: pages.length })}
        </Hint>
        <Text variant="title" level={2}>
          {isOnOfficePage({ page })
            ? t('officeFields')
            : localise(page.label) || localise(definition.title) || t('untitled')}
        </Text>
      </Stack>
      {page.fields.length > 0 ? (
        <PreviewItems key={page.key} items={previewItems(definition, page, voice)} />
      ) : (
        <EmptyState icon={ListPlus} title={t('emptyPage')} message={t('emptyPageHint')} />
      )}
      {hasSteps && (
        <Row>
          {previous && (
            <Button
              label={texts.back}
              onPress={() => editor.select({ at: 'page', key: previous.key })}
            />
          )}
          {next && (
            <Button
              label={texts.continue}
              onPress={() => editor.select({ at: 'page', key: next.key })}
            />
          )}
        </Row>
      )}
    </>
  );
}
