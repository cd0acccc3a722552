import { keepPhoto } from '@trace/device/photos/album';
import Signature from 'lucide-react-native/icons/signature';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '~/data/device';
import { Photo } from '~/features/photos/photo';
import { t } from '~/i18n/t';
import { drawStrokes } from '~/platform/draw-strokes';
import { Button } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Labelled, type LabelProps } from '~/ui/input';
import { Row, useWidth } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { makeStyles, PAPER, radius } from '~/ui/theme';

const HEIGHT = 220;

function SignaturePad({
  onSigned,
  onClose,
}: {
  onSigned: (key: string) => void;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const [width, onLayout] = useWidth();
  const [path, setPath] = useState('');
  const pad = useRef<ComponentRef<typeof View>>(null);
  function draw({ nativeEvent: { locationX, locationY } }: GestureResponderEvent, isStart: boolean): void {
    const point = `${locationX.toFixed(1)} ${locationY.toFixed(1)}`;
    setPath((drawn) => `${drawn}${isStart ? `M${point}` : ''}L${point}`);
  }
  async function keep(): Promise<void> {
    const jpeg = await drawStrokes({ path, width, height: HEIGHT }, pad.current as ComponentRef<typeof View>);
    onSigned(await keepPhoto(device, jpeg));
    onClose();
  }
  return (
    <Dialog
      title={t('Signature')}
      onClose={onClose}
      actions={[{ label: t('Start again'), disabled: !path, onPress: () => setPath('') }]}
      primary={{ label: t('Keep signature'), disabled: !path, onPress: () => tryAction(keep) }}
    >
      <Text color="muted">{t('Sign in the box with a finger.')}</Text>
      <View style={styles.frame}>
        <View
          ref={pad}
          role="img"
          aria-label={t('Signature')}
          collapsable={false}
          style={styles.pad}
          onLayout={onLayout}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          // True keeps Android's scroll view from taking the gesture.
          onResponderGrant={(event) => (draw(event, true), true)}
          onResponderMove={(event) => draw(event, false)}
        >
          <Svg width={width} height={HEIGHT} style={styles.ink}>
            <Path
              d={path}
              fill="none"
              stroke={PAPER.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
    </Dialog>
  );
}

interface Props extends LabelProps {
  /** A photo's key. It is uploaded once a saved change names it. */
  value: string | null | undefined;
  onChange: (key: string) => void;
}

export function SignatureInput({ value, onChange, ...labels }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Labelled {...labels}>
      <Row wrap>
        {value ? <Photo photoKey={value} size={80} label={t('Signature')} /> : null}
        <Button label={value ? t('Sign again') : t('Sign')} icon={Signature} onPress={() => setOpen(true)} />
      </Row>
      {isOpen && <SignaturePad onSigned={onChange} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  // Without `touchAction`, a phone's browser scrolls the dialog instead of drawing.
  pad: { height: HEIGHT, backgroundColor: PAPER.ground, ...({ touchAction: 'none' } as object) },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
