import { dropUnsavedPhoto, keepPhoto } from '@trace/device/photos/album';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useField, type FieldProps } from '~/forms/fields';
import { sayError, t } from '~/i18n/t';
import { PHOTO_SOURCES, takePhoto, type PhotoSource } from '~/platform/take-photo';
import { Button, IconButton } from '~/ui/button';
import { Labelled, type LabelProps } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Photo } from './photo';

interface Props extends Partial<LabelProps> {
  /** The photos' keys. Each is uploaded once a saved change names it. */
  value: readonly string[] | null | undefined;
  onChange: (keys: string[]) => void;
  max?: number;
}

export function PhotosInput({ value, onChange, max = 10, label, error, ...labels }: Props): ReactNode {
  const device = useDevice();
  const keys = value ?? [];
  const [failure, setFailure] = useState<string>();

  async function add(source: PhotoSource): Promise<void> {
    setFailure(undefined);
    try {
      const jpeg = await takePhoto(source);
      if (jpeg) onChange([...keys, await keepPhoto(device, jpeg)]);
    } catch (cause) {
      setFailure(sayError(cause));
    }
  }
  function remove(key: string): Promise<void> {
    onChange(keys.filter((other) => other !== key));
    return dropUnsavedPhoto(device.db, key);
  }

  return (
    <Labelled bare={!label} {...labels} label={label ?? t('Photos')} error={failure ?? error}>
      <Row wrap>
        {keys.map((key) => (
          <Row key={key} gap={0}>
            <Photo photoKey={key} size={80} />
            <IconButton label={t('Remove photo')} icon={Trash} color="muted" onPress={() => remove(key)} />
          </Row>
        ))}
        {keys.length < max &&
          PHOTO_SOURCES.map((source) => (
            <Button
              key={source}
              label={source === 'camera' ? t('Take photo') : t('Add photo')}
              icon={source === 'camera' ? Camera : ImagePlus}
              onPress={() => add(source)}
            />
          ))}
      </Row>
    </Labelled>
  );
}

/** One photo, as its key. */
export function PhotoField({ form, name, ...labels }: FieldProps): ReactNode {
  const [{ value, onChange, error }] = useField<string>(form, name);
  return (
    <PhotosInput
      {...labels}
      max={1}
      error={error}
      value={value ? [value] : []}
      onChange={([key]) => onChange(key ?? null)}
    />
  );
}
