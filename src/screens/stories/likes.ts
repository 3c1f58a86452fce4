import { api, type StoryView } from '../../api/generated';
import { updateListItems } from '../../api/pagedApi';
import type { AppThunk } from '../../store/store';

// By story id. Each resolves to the state that the server has after that request.
const latestRequests = new Map<string, Promise<boolean>>();

function updateCachedLike(id: string, isLiked: boolean): AppThunk {
  function updateStory(story: StoryView): void {
    if (story.id === id && story.isLiked !== isLiked) {
      story.isLiked = isLiked;
      story.likeCount += isLiked ? 1 : -1;
    }
  }
  return dispatch => {
    dispatch(updateListItems('listStories', updateStory));
    dispatch(api.util.updateQueryData('getStory', { id }, updateStory));
  };
}

/** Shows the change at once. Quick taps reach the server in order, and a failure is undone. */
export function setStoryLiked(
  id: string,
  isLiked: boolean,
  onError: (error: unknown) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(updateCachedLike(id, isLiked));
    const endpoint = isLiked ? api.endpoints.likeStory : api.endpoints.unlikeStory;
    const previousRequest = latestRequests.get(id) ?? Promise.resolve(!isLiked);
    const request = previousRequest.then(async wasLiked => {
      const { error } = await dispatch(endpoint.initiate({ id }, { track: false }));
      if (error) {
        onError(error);
      }
      return error ? wasLiked : isLiked;
    });
    latestRequests.set(id, request);
    const isLikedOnServer = await request;
    if (latestRequests.get(id) === request) {
      latestRequests.delete(id);
      dispatch(updateCachedLike(id, isLikedOnServer));
    }
  };
}
