import { useQuery } from '@tanstack/react-query';
import { Device } from '@trace/device/device';
import { readPhoto } from '@trace/device/photos/album';
import { PHOTO_TYPE } from '@trace/domain/values/photo-key';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '~/data/device';
import { t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { Icon } from '~/ui/icon';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

/** Well inside the life of a signed address. */
const FRESH_MS = 5 * 60_000;

/** The device's own copy if it has one, or else the server's. */
export async function photoAddress(
  { db, api }: Pick<Device, 'db' | 'api'>,
  photoKey: string,
): Promise<string> {
  const jpeg = await readPhoto(db, photoKey);
  if (jpeg) return `data:${PHOTO_TYPE};base64,${jpeg}`;
  return (await api.get<{ url: string }>(`/api/photos/url?key=${encodeURIComponent(photoKey)}`)).url;
}

/** A tap shows it large. */
export function Photo({
  photoKey,
  size = 96,
  label = t('Photo'),
}: {
  photoKey: string;
  size?: number;
  label?: string;
}): ReactNode {
  const styles = useStyles();
  const { db, api } = useDevice();
  const [isOpen, setOpen] = useState(false);
  const [failedAt, setFailedAt] = useState<number>();
  const {
    data: uri,
    isError,
    refetch,
    dataUpdatedAt,
  } = useQuery({
    queryKey: ['photo', photoKey],
    queryFn: () => photoAddress({ db, api }, photoKey),
    staleTime: FRESH_MS,
    gcTime: 0,
  });
  const isMissing = isError || failedAt === dataUpdatedAt;

  return (
    <>
      <Touchable
        aria-label={t('Open: {{label}}', { label })}
        highlight="none"
        onPress={() => (void refetch(), setOpen(true))}
        style={[styles.frame, { width: size, height: size }]}
      >
        {isMissing ? (
          <Icon glyph={ImageOff} />
        ) : (
          uri && (
            <Image
              source={{ uri }}
              aria-label={label}
              onError={() => setFailedAt(dataUpdatedAt)}
              style={StyleSheet.absoluteFill}
            />
          )
        )}
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          {isMissing ? (
            <Text>
              {t('This photo shows once the device that took it has sent it, and this one is online.')}
            </Text>
          ) : (
            <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.large} />
          )}
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  large: { width: '100%', height: 460 },
}));
