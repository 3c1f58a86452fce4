import { RidingRulesScreen } from './RidingRulesScreen';

export const ridingRulesScreens = { RidingRules: { screen: RidingRulesScreen, linking: 'rules' } };
