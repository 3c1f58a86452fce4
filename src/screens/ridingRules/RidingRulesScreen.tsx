import { useNavigation } from '@react-navigation/native';
import Anchor from 'lucide-react-native/icons/anchor';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Fuel from 'lucide-react-native/icons/fuel';
import Handshake from 'lucide-react-native/icons/handshake';
import Route from 'lucide-react-native/icons/route';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { RowGroup } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { listRuleGroups, type RuleGroupKey } from './ruleGroups';
import { RuleRow } from './RuleRow';

const GROUP_ICONS: Record<RuleGroupKey, IconComponent> = {
  preparation: Fuel,
  convoy: Route,
  recovery: Anchor,
  water: Snowflake,
  weather: CloudSun,
  firstAid: BriefcaseMedical,
  land: Trees,
  etiquette: Handshake,
};

export function RidingRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar
        title={t('ridingRules.title')}
        subtitle={t('ridingRules.subtitle')}
        onBack={navigation.goBack}
      />
      <ScrollBody>
        {listRuleGroups().map(({ key, title, rules }) => (
          <Stack key={key} style={styles.group}>
            <Row gap="md">
              <IconTile icon={GROUP_ICONS[key]} size={36} />
              <Text role="heading" variant="section" style={styles.groupTitle}>
                {title}
              </Text>
            </Row>
            <RowGroup>
              {rules.map(rule => (
                <RuleRow key={rule.number} {...rule} />
              ))}
            </RowGroup>
          </Stack>
        ))}
        <Text variant="caption" color="textMuted" isCentered>
          {t('ridingRules.note')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.sm },
  groupTitle: { flex: 1 },
});
