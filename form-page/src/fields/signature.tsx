import type { Signature } from '@intray/core/answers/answers';
import { drawnTo, PAD } from '@intray/core/questions/signature';
import type { SVGAttributes, TargetedPointerEvent, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useSurroundings } from '../page/surroundings';
import { Descriptions, LabelText } from './captions';
import { controlAttributes, describedBy, type QuestionProps } from './controls';

export function Drawing({
  path,
  ...svg
}: { path: string } & Omit<SVGAttributes<SVGSVGElement>, 'path'>): VNode {
  return (
    <svg class="drawing" viewBox={`0 0 ${PAD.width} ${PAD.height}`} aria-hidden="true" {...svg}>
      <path d={path} />
    </svg>
  );
}

export function SignatureQuestion({ item, onEnter }: QuestionProps<'signature'>): VNode {
  const { texts } = useSurroundings().voice;
  const { path = '', name = '' } = (item.entry || {}) as Signature;
  // A stroke is entered when it ends, so that each movement does not decide the whole form.
  const [drawn, setDrawn] = useState<string>();

  function draw({
    currentTarget: pad,
    clientX,
    clientY,
    pointerId,
    type,
  }: TargetedPointerEvent<SVGSVGElement>): void {
    const { left, top, width, height } = pad.getBoundingClientRect();
    const starts = type === 'pointerdown';
    if (starts) pad.setPointerCapture(pointerId);
    setDrawn((soFar) =>
      starts || soFar
        ? drawnTo(soFar ?? path, (clientX - left) / width, (clientY - top) / height, starts)
        : soFar,
    );
  }

  function finish(): void {
    if (drawn) onEnter({ path: drawn });
    setDrawn(undefined);
  }

  return (
    <fieldset aria-describedby={describedBy(item)}>
      <legend>
        <LabelText item={item} />
      </legend>
      <Descriptions item={item} />
      <Drawing
        class="drawing pad"
        path={drawn ?? path}
        onPointerDown={draw}
        onPointerMove={draw}
        onLostPointerCapture={finish}
      />
      <label class="muted">
        {texts.typedSignature}
        <input
          type="text"
          {...controlAttributes(item)}
          aria-required={undefined}
          value={name}
          onInput={({ currentTarget }) => onEnter({ name: currentTarget.value })}
        />
      </label>
      {path && (
        <button type="button" class="link" onClick={() => onEnter('')}>
          {texts.clearSignature}
        </button>
      )}
    </fieldset>
  );
}
