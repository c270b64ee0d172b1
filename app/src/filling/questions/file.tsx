import type { Attachment } from '@intray/core/answers/answers';
import type { PickedFile } from '@intray/core/filling/attaching';
import { mostFiles } from '@intray/core/questions/file';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useId, type ReactNode } from 'react';
import { useServices } from '../../platform/services';
import { Button, IconButton } from '../../ui/button';
import { Labelled } from '../../ui/labelled';
import { Row, Stack } from '../../ui/layout';
import { FileCard, usePicture } from '../file-card';
import { useSurroundings } from '../surroundings';
import type { QuestionProps } from './question-props';

function Added({
  file,
  share,
  onRemove,
}: {
  file: Attachment;
  share?: number;
  onRemove: () => void;
}): ReactNode {
  const { voice, editor } = useSurroundings();
  const picture = usePicture(file, share === undefined ? editor?.readFile : undefined);
  return (
    <FileCard name={file.name} {...{ picture, share }}>
      <IconButton label={`${voice.texts.removeRow} ${file.name}`} icon={X} onPress={onRemove} />
    </FileCard>
  );
}

export function FileQuestion({ item, labelling, controlRef }: QuestionProps<'file'>): ReactNode {
  const { voice, editor } = useSurroundings();
  const services = useServices();
  const descriptionId = useId();
  const { field, row, uploads } = item;
  const slot = { key: field.key, row };
  const files = (item.entry ?? []) as Attachment[];
  const add = (picking: Promise<PickedFile[]>): void =>
    void picking.then((picked) => editor?.attach(slot, field, picked));
  const { takePhoto } = services;
  const takesPhotos =
    !field.accept?.length || field.accept.some((kind) => /image\/(\*|jpeg)|\.jpe?g/.test(kind));

  return (
    <Labelled {...labelling} descriptionId={descriptionId}>
      <Stack gap={2} role="group" aria-label={item.label} aria-describedby={descriptionId}>
        {files.map((file) => (
          <Added
            key={file.id}
            file={file}
            share={uploads?.[file.id]}
            onRemove={() => editor?.detach(slot, file.id)}
          />
        ))}
        {files.length < mostFiles(field) && (
          <Row wrap>
            <Button
              ref={controlRef}
              label={voice.texts.addFile}
              icon={Paperclip}
              onPress={() =>
                add(services.pickFiles({ types: field.accept, multiple: mostFiles(field) > 1 }))
              }
            />
            {takePhoto && takesPhotos && (
              <Button
                label={voice.texts.takePhoto}
                icon={Camera}
                onPress={() => add(takePhoto())}
              />
            )}
          </Row>
        )}
      </Stack>
    </Labelled>
  );
}
