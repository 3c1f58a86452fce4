import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { JobCode, VehicleType } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { CountBadge } from '../../../components/CountBadge';
import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { toggleItem } from '../../../lib/arrays';
import { createStyles } from '../../../theme/theme';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { formatJobs } from '../garageText';
import { JOB_CODES, listJobCodes } from '../jobTypes';

// With the "More jobs" cell this makes four rows, the most that fit a 640-point screen.
const GRID_JOB_COUNT = 7;
const RARE_JOB_CODES: JobCode[] = ['spark_plugs', 'coolant', 'other'];

interface JobsFieldProps {
  vehicleType: VehicleType;
  value: JobCode[];
  onChange: (jobCodes: JobCode[]) => void;
  errorKey?: string;
}

function listGridJobCodes(vehicleType: VehicleType): JobCode[] {
  const codes = listJobCodes(vehicleType).filter(code => !RARE_JOB_CODES.includes(code));
  return codes.length > GRID_JOB_COUNT ? codes.filter(code => code !== 'tyres') : codes;
}

export function JobsField({
  vehicleType,
  value,
  onChange,
  errorKey,
}: JobsFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const gridCodes = listGridJobCodes(vehicleType);
  // An entry can hold a job from before the vehicle's type was changed.
  const sheetCodes = JOB_CODES.filter(
    code =>
      !gridCodes.includes(code) &&
      (listJobCodes(vehicleType).includes(code) || value.includes(code)),
  );
  const checkedSheetCodes = sheetCodes.filter(code => value.includes(code));
  const getCheckboxProps = (code: JobCode) => ({
    label: formatJobs([code]),
    isChecked: value.includes(code),
    onPress: () => onChange(toggleItem(value, code)),
  });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Field label={t('garage.entry.jobs')} errorKey={errorKey}>
      <View style={styles.grid}>
        {gridCodes.map(code => (
          <Checkbox
            key={code}
            {...getCheckboxProps(code)}
            textVariant="control"
            style={[styles.cell, value.includes(code) && styles.checkedCell]}
          />
        ))}
        <Touchable
          onPress={openSheet}
          style={[styles.cell, checkedSheetCodes.length > 0 && styles.checkedCell]}
        >
          <Icon icon={Plus} color="accentText" />
          <Text variant="control" color="accentText" style={styles.cellLabel}>
            {t('garage.entry.moreJobs')}
          </Text>
          <CountBadge count={checkedSheetCodes.length} />
        </Touchable>
      </View>
      <Sheet
        title={t('garage.entry.moreJobs')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {sheetCodes.map(code => (
            <Checkbox key={code} {...getCheckboxProps(code)} />
          ))}
        </RowGroup>
        <Button label={t('garage.entry.done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: sizes.hitArea,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  checkedCell: { backgroundColor: colors.accentTint },
  cellLabel: { flex: 1 },
}));
