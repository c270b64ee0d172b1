import type { Attachment } from '@intray/core/answers/answers';
import { isPicture } from '@intray/core/answers/attachments';
import { mostFiles } from '@intray/core/questions/file';
import type { TargetedEvent, VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Icon } from '../page/icon';
import { useSurroundings } from '../page/surroundings';
import { controlAttributes, controlId, type QuestionProps } from './controls';
import { Labelled } from './typed';

function Thumbnail({ id, type }: Attachment): VNode {
  const { editor } = useSurroundings();
  const [url, setUrl] = useState('');
  useEffect(() => {
    void editor
      ?.readFile(id)
      .then((bytes) => bytes && setUrl(URL.createObjectURL(new Blob([bytes], { type }))));
  }, [editor, id, type]);
  useEffect(() => () => URL.revokeObjectURL(url), [url]);
  return url ? <img src={url} alt="" /> : <Icon name="file" />;
}

export function FileQuestion({ item }: QuestionProps<'file'>): VNode {
  const { voice, editor } = useSurroundings();
  const { texts } = voice;
  const { field, uploads } = item;
  const slot = { key: field.key, row: item.row };
  const files = (item.entry ?? []) as Attachment[];

  function add({ currentTarget: input }: TargetedEvent<HTMLInputElement>): void {
    const picked = [...(input.files ?? [])].map((file) => ({
      name: file.name,
      size: file.size,
      type: file.type,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
    editor?.attach(slot, field, picked);
    input.value = '';
  }

  function remove(id: string): void {
    editor?.detach(slot, id);
    document.getElementById(controlId(item.id))?.focus();
  }

  return (
    <Labelled item={item}>
      {files.map((file) => {
        const share = uploads?.[file.id];
        return (
          <div key={file.id} class="file">
            {isPicture(file) && share === undefined ? (
              <Thumbnail {...file} />
            ) : (
              <Icon name="file" />
            )}
            <span>
              <bdi>{file.name}</bdi>
              {share !== undefined && <progress value={share} aria-label={texts.uploading} />}
            </span>
            <button type="button" class="link" onClick={() => remove(file.id)}>
              {texts.removeRow}
              <span class="unseen"> {file.name}</span>
            </button>
          </div>
        );
      })}
      {/* The browser's own button speaks the browser's language, so ours is laid under the input. */}
      <span class="picker" hidden={files.length >= mostFiles(field)}>
        <span aria-hidden="true">{texts.addFile}</span>
        <input
          type="file"
          {...controlAttributes(item)}
          aria-required={undefined}
          multiple={mostFiles(field) > 1}
          accept={field.accept?.join()}
          onChange={add}
        />
      </span>
    </Labelled>
  );
}
