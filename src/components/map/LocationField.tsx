import Flag from 'lucide-react-native/icons/flag';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useAdapters } from '../../adapters/adapters';
import type { MapMarker } from '../../adapters/map';
import { formatCoordinates, parseCoordinates } from '../../lib/coordinates';
import { type GeoPoint, getBounds } from '../../lib/geo';
import { spacing } from '../../theme/tokens';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field, type FieldProps } from '../forms/Field';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { Icon } from '../Icon';
import { ModalScreen } from '../ModalScreen';
import { Row } from '../Stack';
import { Text } from '../Text';
import { DEFAULT_CENTER } from './camera';
import { MapPin } from './MapPin';

const REGION_SPAN_DEGREES = 1.5;

export function createFlagMarker(point: GeoPoint, label: string): MapMarker {
  const content = (
    <MapPin>
      <Icon icon={Flag} color="onAccent" size={18} />
    </MapPin>
  );
  return { id: 'flag', point, label, content };
}

interface LocationFieldProps extends FieldProps {
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  /** Where the map opens while there is no value, such as the region's centre. */
  defaultCenter?: GeoPoint;
  /** Another way to find the point, shown above the map. It calls `closePicker` when done. */
  renderSearch?: (closePicker: () => void) => ReactNode;
}

/** A point that is picked on the map or pasted as coordinates. */
export function LocationField({
  value,
  onChange,
  defaultCenter = DEFAULT_CENTER,
  renderSearch,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  return (
    <>
      {value ? (
        <Field {...fieldProps}>
          <Card>
            <View style={styles.preview}>
              <MapView
                label={fieldProps.label}
                bounds={getBounds([value])}
                markers={[createFlagMarker(value, formatCoordinates(value))]}
              />
            </View>
            <Row isSpread style={styles.caption}>
              <Text variant="metadata">{formatCoordinates(value)}</Text>
              <Button
                variant="text"
                isSmall
                label={t('common.change')}
                onPress={() => setIsOpen(true)}
              />
            </Row>
          </Card>
        </Field>
      ) : (
        <SelectField
          {...fieldProps}
          icon={MapPinIcon}
          valueText=""
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ModalScreen
          title={fieldProps.label}
          subtitle={t('common.map.tapToPick')}
          onClose={closePicker}
        >
          {renderSearch?.(closePicker)}
          <LocationPicker
            initialPoint={value}
            defaultCenter={defaultCenter}
            onPick={point => {
              onChange(point);
              closePicker();
            }}
          />
        </ModalScreen>
      )}
    </>
  );
}

interface LocationPickerProps {
  initialPoint: GeoPoint | null;
  defaultCenter: GeoPoint;
  onPick: (point: GeoPoint) => void;
}

function LocationPicker({
  initialPoint,
  defaultCenter,
  onPick,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [text, setText] = useState(initialPoint ? formatCoordinates(initialPoint) : '');
  const [bounds, setBounds] = useState(() =>
    initialPoint ? getBounds([initialPoint]) : getBounds([defaultCenter], REGION_SPAN_DEGREES),
  );
  const point = parseCoordinates(text);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const typedPoint = parseCoordinates(nextText);
    if (typedPoint) {
      setBounds(getBounds([typedPoint]));
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
      <View style={styles.flexible}>
        <MapView
          label={t('common.map.label')}
          isInteractive
          bounds={bounds}
          markers={point ? [createFlagMarker(point, formatCoordinates(point))] : []}
          onPressPoint={pressedPoint => setText(formatCoordinates(pressedPoint))}
        />
      </View>
      <BottomBar>
        <TextField
          label={t('common.map.coordinates')}
          placeholder="61.70090, 30.69420"
          autoCorrect={false}
          value={text}
          onChangeText={handleChangeText}
          errorKey={text.trim() && !point ? 'common.validation.coordinates' : undefined}
        />
        <Button
          label={t('common.map.usePoint')}
          isDisabled={!point}
          onPress={() => point && onPick(point)}
        />
      </BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  preview: { height: 104, pointerEvents: 'none' },
  caption: { paddingHorizontal: spacing.lg },
  flexible: { flex: 1 },
});
