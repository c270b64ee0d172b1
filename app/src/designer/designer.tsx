import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useLiveProblems } from '../publishing/live-problems';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Bar } from '../ui/header';
import { Pane, Panes, Stack } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { AddMenu } from './outline/add-menu';
import { Outline } from './outline/outline';
import { Preview } from './preview/preview';
import { Properties } from './properties/properties';

function SideBySide(): ReactNode {
  const mayDesign = useMay('design');
  const problems = useLiveProblems();
  return (
    <Panes>
      <Pane width={256} line="end">
        {mayDesign && (
          <Stack style={{ padding: 12, paddingBottom: 4 }}>
            <AddMenu />
          </Stack>
        )}
        <Outline problems={problems} />
      </Pane>
      <Preview />
      {mayDesign && (
        <Pane width={320} line="start">
          <Properties problems={problems} />
        </Pane>
      )}
    </Panes>
  );
}

/** One part at a time: the outline or the preview, and from either, the selection's properties. */
function Stacked(): ReactNode {
  const { t } = useTranslation('designer');
  const mayDesign = useMay('design');
  const editor = useEditor();
  const problems = useLiveProblems();
  const serial = useEditorState(({ selection }) => selection?.serial ?? 0);
  // The preview stays until something else is selected.
  const [previewed, setPreviewed] = useState<number>();
  const isPreview = previewed === serial || !mayDesign;
  const isPage = useEditorState(({ selection }) => selection?.at === 'page');
  const isOutline = !isPreview && serial === 0;

  function showOutline(): void {
    setPreviewed(undefined);
    editor.select(undefined);
  }

  return (
    <>
      {mayDesign && (
        <Bar>
          <Stack fill>
            {isOutline ? (
              <AddMenu />
            ) : (
              <Button
                variant="link"
                label={t('allFields')}
                icon={ChevronLeft}
                onPress={showOutline}
              />
            )}
          </Stack>
          {isPage && !isPreview && <AddMenu isIconOnly />}
          <Button
            label={t('preview')}
            icon={Eye}
            isSelected={isPreview}
            onPress={() => setPreviewed(isPreview ? undefined : serial)}
          />
        </Bar>
      )}
      {isPreview && <Preview />}
      {isOutline && <Outline problems={problems} />}
      {!isPreview && !isOutline && <Properties problems={problems} />}
    </>
  );
}

export function Designer(): ReactNode {
  return useTheme().isSplit ? <SideBySide /> : <Stacked />;
}
