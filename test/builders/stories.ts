const author = { id: 'olga', name: 'Olga', avatarUrl: null };

export function buildStory(overrides = {}) {
  return {
    id: 'story-1',
    authorId: author.id,
    author,
    authorBadge: null,
    photoUrls: ['/media/a.jpg'],
    caption: 'Three fords',
    trip: null,
    likeCount: 4,
    commentCount: 1,
    isLiked: false,
    isAuthorFollowed: true,
    canDelete: false,
    createdAt: '2027-01-11T07:00:00Z',
    ...overrides,
  };
}

export function buildComment(overrides = {}) {
  return {
    id: 'comment-1',
    storyId: 'story-1',
    parentId: null,
    author,
    parentAuthorName: null,
    depth: 0,
    text: 'How deep?',
    canDelete: false,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}
