import type { Signature } from '@intray/core/answers/answers';
import { drawnTo } from '@intray/core/questions/signature';
import { useId, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Button } from '../../ui/button';
import { Labelled, useControlStyles } from '../../ui/labelled';
import { TextField } from '../../ui/text-field';
import { Drawing } from '../drawing';
import { useSurroundings } from '../surroundings';
import type { QuestionProps } from './question-props';

/** A stroke is entered when it ends, so that each movement does not decide the whole form. */
function Pad({ path, onStroke }: { path: string; onStroke: (path: string) => void }): ReactNode {
  const size = useRef({ width: 1, height: 1 });
  const stroke = useRef('');
  const [drawn, setDrawn] = useState<string>();

  function draw(
    { nativeEvent: { locationX, locationY } }: GestureResponderEvent,
    starts: boolean,
  ): true {
    const { width, height } = size.current;
    stroke.current = drawnTo(
      starts ? path : stroke.current,
      locationX / width,
      locationY / height,
      starts,
    );
    setDrawn(stroke.current);
    // On Android, this keeps the scroll view from taking the gesture.
    return true;
  }

  function finish(): void {
    onStroke(stroke.current);
    setDrawn(undefined);
  }

  return (
    <View
      testID="signature pad"
      dataSet={{ gesture: 'own' }}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => draw(event, true)}
      onResponderMove={(event) => draw(event, false)}
      onResponderRelease={finish}
      onResponderTerminate={finish}
      style={[useControlStyles().box, { maxWidth: 480, paddingHorizontal: 0, paddingVertical: 0 }]}
    >
      <Drawing path={drawn ?? path} />
    </View>
  );
}

export function SignatureQuestion({
  item,
  labelling,
  controlRef,
  onEnter,
}: QuestionProps<'signature'>): ReactNode {
  const { texts } = useSurroundings().voice;
  const { path = '', name = '' } = (item.entry || {}) as Signature;
  return (
    <Labelled {...labelling} descriptionId={useId()}>
      <Pad path={path} onStroke={(drawn) => onEnter({ path: drawn })} />
      <TextField
        ref={controlRef}
        label={texts.typedSignature}
        value={name}
        onChange={(typed) => onEnter({ name: typed })}
      />
      {path ? (
        <Button variant="link" label={texts.clearSignature} onPress={() => onEnter('')} />
      ) : null}
    </Labelled>
  );
}
