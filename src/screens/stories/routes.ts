import { NewStoryScreen } from './editor/NewStoryScreen';
import { StoriesScreen } from './StoriesScreen';
import { StoryScreen } from './StoryScreen';

export const storiesTabs = { Stories: { screen: StoriesScreen, linking: 'stories' } };

export const storiesScreens = {
  NewStory: { screen: NewStoryScreen, linking: 'stories/new' },
  Story: { screen: StoryScreen, linking: 'stories/:storyId' },
};
