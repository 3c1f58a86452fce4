import { DecisionsScreen } from './DecisionsScreen';
import { ModerationScreen } from './ModerationScreen';
import { SuspensionsScreen } from './SuspensionsScreen';

export const moderationScreens = {
  Moderation: { screen: ModerationScreen, linking: 'moderation' },
  ModerationDecisions: { screen: DecisionsScreen, linking: 'moderation/history' },
  ModerationSuspensions: { screen: SuspensionsScreen, linking: 'moderation/suspended' },
};
