import type { Attachment } from '@intray/core/answers/answers';
import { isPicture } from '@intray/core/answers/attachments';
import type { Bytes } from '@intray/core/outbox/entries';
import { useQuery } from '@tanstack/react-query';
import { fromUint8Array } from 'js-base64';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';

export type ReadFile = (id: string) => Promise<Bytes | undefined>;

export function usePicture(file: Attachment, read: ReadFile | undefined): string | undefined {
  const { data } = useQuery({
    queryKey: ['picture', file.id],
    async queryFn() {
      const bytes = await read?.(file.id);
      return bytes ? `data:${file.type};base64,${fromUint8Array(bytes)}` : null;
    },
    enabled: isPicture(file) && read !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 10_000,
  });
  return data ?? undefined;
}

interface Props {
  name: string;
  picture?: string;
  /** While it is going up. */
  share?: number;
  children?: ReactNode;
}

export function FileCard({ name, picture, share, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.card}>
      <View aria-hidden style={styles.thumbnail}>
        {picture ? (
          <Image source={{ uri: picture }} style={styles.thumbnail} />
        ) : (
          <Icon glyph={FileText} />
        )}
      </View>
      <Stack fill gap={1}>
        <Text numberOfLines={2}>{name}</Text>
        {share !== undefined && <Progress share={share} />}
      </Stack>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    padding: 4,
    paddingEnd: 12,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radius.control,
  },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 5,
  },
}));
