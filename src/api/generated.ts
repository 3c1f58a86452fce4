import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "trips",
  "users",
  "chats",
  "clubs",
  "tracks",
  "health",
  "stories",
  "messages",
  "unread",
  "market",
  "notifications",
  "garage",
  "places",
  "moderation",
  "account",
  "lookup",
  "auth",
  "devices",
  "regions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listTrips: build.query<ListTripsApiResponse, ListTripsApiArg>({
        query: (queryArg) => ({
          url: `/trips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            vehicleTypes: queryArg.vehicleTypes,
            difficulties: queryArg.difficulties,
            isFollowingOnly: queryArg.isFollowingOnly,
          },
        }),
        providesTags: ["trips"],
      }),
      createTrip: build.mutation<CreateTripApiResponse, CreateTripApiArg>({
        query: (queryArg) => ({
          url: `/trips`,
          method: "POST",
          body: queryArg.tripCreate,
        }),
        invalidatesTags: ["trips", "users", "chats"],
      }),
      listCalendarTrips: build.query<
        ListCalendarTripsApiResponse,
        ListCalendarTripsApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/calendar`,
          params: {
            date: queryArg.date,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            vehicleTypes: queryArg.vehicleTypes,
            difficulties: queryArg.difficulties,
            isFollowingOnly: queryArg.isFollowingOnly,
            month: queryArg.month,
          },
        }),
        providesTags: ["trips"],
      }),
      getCalendarDays: build.query<
        GetCalendarDaysApiResponse,
        GetCalendarDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/calendar/days`,
          params: {
            vehicleTypes: queryArg.vehicleTypes,
            difficulties: queryArg.difficulties,
            isFollowingOnly: queryArg.isFollowingOnly,
            month: queryArg.month,
          },
        }),
        providesTags: ["trips"],
      }),
      listMyTrips: build.query<ListMyTripsApiResponse, ListMyTripsApiArg>({
        query: (queryArg) => ({
          url: `/trips/mine`,
          params: {
            scope: queryArg.scope,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["trips"],
      }),
      listUserTrips: build.query<ListUserTripsApiResponse, ListUserTripsApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/trips`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["trips"],
        },
      ),
      listClubTrips: build.query<ListClubTripsApiResponse, ListClubTripsApiArg>(
        {
          query: (queryArg) => ({
            url: `/clubs/${encodeURIComponent(String(queryArg.id))}/trips`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["trips", "clubs"],
        },
      ),
      getTrip: build.query<GetTripApiResponse, GetTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            inviteToken: queryArg.inviteToken,
          },
        }),
        providesTags: ["trips"],
      }),
      updateTrip: build.mutation<UpdateTripApiResponse, UpdateTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.tripUpdate,
        }),
        invalidatesTags: ["trips", "users", "chats"],
      }),
      deleteTripDraft: build.mutation<
        DeleteTripDraftApiResponse,
        DeleteTripDraftApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips"],
      }),
      completeTrip: build.mutation<CompleteTripApiResponse, CompleteTripApiArg>(
        {
          query: (queryArg) => ({
            url: `/trips/${encodeURIComponent(String(queryArg.id))}/complete`,
            method: "POST",
          }),
          invalidatesTags: ["trips"],
        },
      ),
      cancelTrip: build.mutation<CancelTripApiResponse, CancelTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
          body: queryArg.tripCancellation,
        }),
        invalidatesTags: ["trips"],
      }),
      resetTripInvite: build.mutation<
        ResetTripInviteApiResponse,
        ResetTripInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/invite-token`,
          method: "POST",
        }),
        invalidatesTags: ["trips"],
      }),
      getTripForecast: build.query<
        GetTripForecastApiResponse,
        GetTripForecastApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/forecast`,
        }),
        providesTags: ["trips"],
      }),
      getTripEvent: build.query<GetTripEventApiResponse, GetTripEventApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/event.ics`,
        }),
        providesTags: ["trips"],
      }),
      joinTrip: build.mutation<JoinTripApiResponse, JoinTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/participation`,
          method: "PUT",
          body: queryArg.joinRequest,
          params: {
            inviteToken: queryArg.inviteToken,
          },
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      leaveTrip: build.mutation<LeaveTripApiResponse, LeaveTripApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/participation`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      setTripVehicle: build.mutation<
        SetTripVehicleApiResponse,
        SetTripVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/participation/vehicle`,
          method: "PUT",
          body: queryArg.vehicleChoice,
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      joinTripWaitlist: build.mutation<
        JoinTripWaitlistApiResponse,
        JoinTripWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/waitlist`,
          method: "PUT",
          body: queryArg.joinRequest,
          params: {
            inviteToken: queryArg.inviteToken,
          },
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      leaveTripWaitlist: build.mutation<
        LeaveTripWaitlistApiResponse,
        LeaveTripWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/waitlist`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      closeCompletionOffer: build.mutation<
        CloseCompletionOfferApiResponse,
        CloseCompletionOfferApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/completion-offers/${encodeURIComponent(String(queryArg.offer))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips", "chats"],
      }),
      getTripRoster: build.query<GetTripRosterApiResponse, GetTripRosterApiArg>(
        {
          query: (queryArg) => ({
            url: `/trips/${encodeURIComponent(String(queryArg.id))}/roster`,
          }),
          providesTags: ["trips"],
        },
      ),
      removeTripParticipant: build.mutation<
        RemoveTripParticipantApiResponse,
        RemoveTripParticipantApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/roster/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips"],
      }),
      markParticipantPaid: build.mutation<
        MarkParticipantPaidApiResponse,
        MarkParticipantPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/roster/${encodeURIComponent(String(queryArg.userId))}/payment`,
          method: "PUT",
        }),
        invalidatesTags: ["trips"],
      }),
      markParticipantUnpaid: build.mutation<
        MarkParticipantUnpaidApiResponse,
        MarkParticipantUnpaidApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/roster/${encodeURIComponent(String(queryArg.userId))}/payment`,
          method: "DELETE",
        }),
        invalidatesTags: ["trips"],
      }),
      getTripTrack: build.query<GetTripTrackApiResponse, GetTripTrackApiArg>({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/track`,
        }),
        providesTags: ["trips", "tracks"],
      }),
      downloadTripTrack: build.query<
        DownloadTripTrackApiResponse,
        DownloadTripTrackApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/track/file`,
        }),
        providesTags: ["trips", "tracks"],
      }),
      createTripReview: build.mutation<
        CreateTripReviewApiResponse,
        CreateTripReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/reviews`,
          method: "POST",
          body: queryArg.tripReviewCreate,
        }),
        invalidatesTags: ["trips"],
      }),
      listTripReviews: build.query<
        ListTripReviewsApiResponse,
        ListTripReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/trips/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["trips"],
      }),
      listGuideReviews: build.query<
        ListGuideReviewsApiResponse,
        ListGuideReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["trips"],
      }),
      getGuideProfile: build.query<
        GetGuideProfileApiResponse,
        GetGuideProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/guide-profile`,
        }),
        providesTags: ["trips"],
      }),
      listRegionGuides: build.query<
        ListRegionGuidesApiResponse,
        ListRegionGuidesApiArg
      >({
        query: (queryArg) => ({
          url: `/regions/${encodeURIComponent(String(queryArg.id))}/guides`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["trips"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      listStories: build.query<ListStoriesApiResponse, ListStoriesApiArg>({
        query: (queryArg) => ({
          url: `/stories`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["stories"],
      }),
      createStory: build.mutation<CreateStoryApiResponse, CreateStoryApiArg>({
        query: (queryArg) => ({
          url: `/stories`,
          method: "POST",
          body: queryArg.storyCreate,
        }),
        invalidatesTags: ["stories"],
      }),
      getStory: build.query<GetStoryApiResponse, GetStoryApiArg>({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["stories"],
      }),
      deleteStory: build.mutation<DeleteStoryApiResponse, DeleteStoryApiArg>({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["stories"],
      }),
      likeStory: build.mutation<LikeStoryApiResponse, LikeStoryApiArg>({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/like`,
          method: "PUT",
        }),
        invalidatesTags: [],
      }),
      unlikeStory: build.mutation<UnlikeStoryApiResponse, UnlikeStoryApiArg>({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/like`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["stories"],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/comments`,
          method: "POST",
          body: queryArg.commentCreate,
        }),
        invalidatesTags: ["stories"],
      }),
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["stories"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            after: queryArg.after,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages"],
      }),
      deleteMessage: build.mutation<
        DeleteMessageApiResponse,
        DeleteMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/messages/${encodeURIComponent(String(queryArg.messageId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["unread"],
      }),
      listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
        query: (queryArg) => ({
          url: `/chats`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["chats", "unread"],
      }),
      countUnreadMessages: build.query<
        CountUnreadMessagesApiResponse,
        CountUnreadMessagesApiArg
      >({
        query: () => ({ url: `/chats/unread-count` }),
        providesTags: ["chats", "unread"],
      }),
      openDirectChat: build.mutation<
        OpenDirectChatApiResponse,
        OpenDirectChatApiArg
      >({
        query: (queryArg) => ({
          url: `/chats/direct`,
          method: "POST",
          body: queryArg.directChatCreate,
        }),
        invalidatesTags: ["chats"],
      }),
      getChat: build.query<GetChatApiResponse, GetChatApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["chats"],
      }),
      markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>(
        {
          query: (queryArg) => ({
            url: `/chats/${encodeURIComponent(String(queryArg.id))}/read`,
            method: "PUT",
            body: queryArg.readPosition,
          }),
          invalidatesTags: ["unread"],
        },
      ),
      muteChat: build.mutation<MuteChatApiResponse, MuteChatApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/mute`,
          method: "PUT",
        }),
        invalidatesTags: ["chats"],
      }),
      unmuteChat: build.mutation<UnmuteChatApiResponse, UnmuteChatApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.id))}/mute`,
          method: "DELETE",
        }),
        invalidatesTags: ["chats"],
      }),
      listListings: build.query<ListListingsApiResponse, ListListingsApiArg>({
        query: (queryArg) => ({
          url: `/listings`,
          params: {
            query: queryArg.query,
            city: queryArg.city,
            category: queryArg.category,
            minPrice: queryArg.minPrice,
            maxPrice: queryArg.maxPrice,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["market"],
      }),
      createListing: build.mutation<
        CreateListingApiResponse,
        CreateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings`,
          method: "POST",
          body: queryArg.listingCreate,
        }),
        invalidatesTags: ["market"],
      }),
      listMyListings: build.query<
        ListMyListingsApiResponse,
        ListMyListingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/listings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["market"],
      }),
      getListing: build.query<GetListingApiResponse, GetListingApiArg>({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["market"],
      }),
      updateListing: build.mutation<
        UpdateListingApiResponse,
        UpdateListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.listingUpdate,
        }),
        invalidatesTags: ["market"],
      }),
      deleteListing: build.mutation<
        DeleteListingApiResponse,
        DeleteListingApiArg
      >({
        query: (queryArg) => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["market"],
      }),
      listClubs: build.query<ListClubsApiResponse, ListClubsApiArg>({
        query: (queryArg) => ({
          url: `/clubs`,
          params: {
            query: queryArg.query,
            scope: queryArg.scope,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["clubs", "unread"],
      }),
      createClub: build.mutation<CreateClubApiResponse, CreateClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs`,
          method: "POST",
          body: queryArg.clubCreate,
        }),
        invalidatesTags: ["clubs", "chats"],
      }),
      getClub: build.query<GetClubApiResponse, GetClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["clubs"],
      }),
      updateClub: build.mutation<UpdateClubApiResponse, UpdateClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.clubUpdate,
        }),
        invalidatesTags: ["clubs", "chats"],
      }),
      deleteClub: build.mutation<DeleteClubApiResponse, DeleteClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["clubs", "chats", "trips"],
      }),
      joinClub: build.mutation<JoinClubApiResponse, JoinClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["clubs", "chats", "trips"],
      }),
      leaveClub: build.mutation<LeaveClubApiResponse, LeaveClubApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["clubs", "chats", "trips"],
      }),
      listClubMembers: build.query<
        ListClubMembersApiResponse,
        ListClubMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["clubs"],
      }),
      removeClubMember: build.mutation<
        RemoveClubMemberApiResponse,
        RemoveClubMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["clubs", "trips"],
      }),
      changeClubRole: build.mutation<
        ChangeClubRoleApiResponse,
        ChangeClubRoleApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}/role`,
          method: "PUT",
          body: queryArg.roleUpdate,
        }),
        invalidatesTags: ["clubs"],
      }),
      listClubRequests: build.query<
        ListClubRequestsApiResponse,
        ListClubRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["clubs"],
      }),
      approveClubRequest: build.mutation<
        ApproveClubRequestApiResponse,
        ApproveClubRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/requests/${encodeURIComponent(String(queryArg.userId))}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["clubs"],
      }),
      rejectClubRequest: build.mutation<
        RejectClubRequestApiResponse,
        RejectClubRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/requests/${encodeURIComponent(String(queryArg.userId))}/reject`,
          method: "POST",
        }),
        invalidatesTags: ["clubs"],
      }),
      listClubBans: build.query<ListClubBansApiResponse, ListClubBansApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/bans`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["clubs"],
      }),
      banClubUser: build.mutation<BanClubUserApiResponse, BanClubUserApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/bans/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["clubs", "trips"],
      }),
      unbanClubUser: build.mutation<
        UnbanClubUserApiResponse,
        UnbanClubUserApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/bans/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["clubs"],
      }),
      listClubNews: build.query<ListClubNewsApiResponse, ListClubNewsApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/news`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["clubs"],
      }),
      createClubNews: build.mutation<
        CreateClubNewsApiResponse,
        CreateClubNewsApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/news`,
          method: "POST",
          body: queryArg.clubNewsCreate,
        }),
        invalidatesTags: ["clubs"],
      }),
      getClubNews: build.query<GetClubNewsApiResponse, GetClubNewsApiArg>({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/news/${encodeURIComponent(String(queryArg.newsId))}`,
        }),
        providesTags: ["clubs"],
      }),
      updateClubNews: build.mutation<
        UpdateClubNewsApiResponse,
        UpdateClubNewsApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/news/${encodeURIComponent(String(queryArg.newsId))}`,
          method: "PUT",
          body: queryArg.clubNewsContent,
        }),
        invalidatesTags: ["clubs"],
      }),
      deleteClubNews: build.mutation<
        DeleteClubNewsApiResponse,
        DeleteClubNewsApiArg
      >({
        query: (queryArg) => ({
          url: `/clubs/${encodeURIComponent(String(queryArg.id))}/news/${encodeURIComponent(String(queryArg.newsId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["clubs"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "PUT" }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "PUT",
        }),
        invalidatesTags: ["notifications"],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.bodyUploadPhoto,
        }),
        invalidatesTags: [],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.name))}.jpg`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: [],
      }),
      getGarage: build.query<GetGarageApiResponse, GetGarageApiArg>({
        query: () => ({ url: `/garage` }),
        providesTags: ["garage"],
      }),
      createVehicle: build.mutation<
        CreateVehicleApiResponse,
        CreateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/vehicles`,
          method: "POST",
          body: queryArg.vehicleCreate,
        }),
        invalidatesTags: ["garage"],
      }),
      updateVehicle: build.mutation<
        UpdateVehicleApiResponse,
        UpdateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/vehicles/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.vehicleUpdate,
        }),
        invalidatesTags: ["garage"],
      }),
      deleteVehicle: build.mutation<
        DeleteVehicleApiResponse,
        DeleteVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/vehicles/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["garage"],
      }),
      updateVehicleReading: build.mutation<
        UpdateVehicleReadingApiResponse,
        UpdateVehicleReadingApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/vehicles/${encodeURIComponent(String(queryArg.id))}/reading`,
          method: "PUT",
          body: queryArg.readingUpdate,
        }),
        invalidatesTags: ["garage"],
      }),
      createServiceEntry: build.mutation<
        CreateServiceEntryApiResponse,
        CreateServiceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/entries`,
          method: "POST",
          body: queryArg.serviceEntryCreate,
        }),
        invalidatesTags: ["garage"],
      }),
      updateServiceEntry: build.mutation<
        UpdateServiceEntryApiResponse,
        UpdateServiceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/entries/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.serviceEntryUpdate,
        }),
        invalidatesTags: ["garage"],
      }),
      deleteServiceEntry: build.mutation<
        DeleteServiceEntryApiResponse,
        DeleteServiceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/entries/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["garage"],
      }),
      resetChecklist: build.mutation<
        ResetChecklistApiResponse,
        ResetChecklistApiArg
      >({
        query: () => ({ url: `/garage/checklist/reset`, method: "POST" }),
        invalidatesTags: ["garage"],
      }),
      saveChecklistItem: build.mutation<
        SaveChecklistItemApiResponse,
        SaveChecklistItemApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/checklist/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.checklistItemUpdate,
        }),
        invalidatesTags: ["garage"],
      }),
      deleteChecklistItem: build.mutation<
        DeleteChecklistItemApiResponse,
        DeleteChecklistItemApiArg
      >({
        query: (queryArg) => ({
          url: `/garage/checklist/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["garage"],
      }),
      listTracks: build.query<ListTracksApiResponse, ListTracksApiArg>({
        query: (queryArg) => ({
          url: `/tracks`,
          params: {
            vehicleTypes: queryArg.vehicleTypes,
            regionId: queryArg.regionId,
            scope: queryArg.scope,
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["tracks"],
      }),
      uploadTrack: build.mutation<UploadTrackApiResponse, UploadTrackApiArg>({
        query: (queryArg) => ({
          url: `/tracks`,
          method: "POST",
          body: queryArg.trackUpload,
        }),
        invalidatesTags: ["tracks"],
      }),
      getTrack: build.query<GetTrackApiResponse, GetTrackApiArg>({
        query: (queryArg) => ({
          url: `/tracks/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["tracks"],
      }),
      updateTrack: build.mutation<UpdateTrackApiResponse, UpdateTrackApiArg>({
        query: (queryArg) => ({
          url: `/tracks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.trackUpdate,
        }),
        invalidatesTags: ["tracks"],
      }),
      deleteTrack: build.mutation<DeleteTrackApiResponse, DeleteTrackApiArg>({
        query: (queryArg) => ({
          url: `/tracks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["tracks"],
      }),
      downloadTrack: build.query<DownloadTrackApiResponse, DownloadTrackApiArg>(
        {
          query: (queryArg) => ({
            url: `/tracks/${encodeURIComponent(String(queryArg.id))}/file`,
          }),
          providesTags: ["tracks"],
        },
      ),
      listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            scope: queryArg.scope,
            query: queryArg.query,
            category: queryArg.category,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["places"],
      }),
      proposePlace: build.mutation<ProposePlaceApiResponse, ProposePlaceApiArg>(
        {
          query: (queryArg) => ({
            url: `/places`,
            method: "POST",
            body: queryArg.placeCreate,
          }),
          invalidatesTags: ["places"],
        },
      ),
      listPlaceMarkers: build.query<
        ListPlaceMarkersApiResponse,
        ListPlaceMarkersApiArg
      >({
        query: (queryArg) => ({
          url: `/places/markers`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ["places"],
      }),
      getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["places"],
      }),
      updatePlace: build.mutation<UpdatePlaceApiResponse, UpdatePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.placeUpdate,
        }),
        invalidatesTags: ["places"],
      }),
      deletePlace: build.mutation<DeletePlaceApiResponse, DeletePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["places"],
      }),
      listPlaceReviews: build.query<
        ListPlaceReviewsApiResponse,
        ListPlaceReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["places"],
      }),
      savePlaceReview: build.mutation<
        SavePlaceReviewApiResponse,
        SavePlaceReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}/review`,
          method: "PUT",
          body: queryArg.placeReviewWrite,
        }),
        invalidatesTags: ["places"],
      }),
      deletePlaceReview: build.mutation<
        DeletePlaceReviewApiResponse,
        DeletePlaceReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}/review`,
          method: "DELETE",
        }),
        invalidatesTags: ["places"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportCreate,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      getQueueCounts: build.query<
        GetQueueCountsApiResponse,
        GetQueueCountsApiArg
      >({
        query: () => ({ url: `/moderation/counts` }),
        providesTags: ["moderation"],
      }),
      listPendingTracks: build.query<
        ListPendingTracksApiResponse,
        ListPendingTracksApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/tracks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      listPendingPlaces: build.query<
        ListPendingPlacesApiResponse,
        ListPendingPlacesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/places`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      listOpenReports: build.query<
        ListOpenReportsApiResponse,
        ListOpenReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      listDecisions: build.query<ListDecisionsApiResponse, ListDecisionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/decisions`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["moderation"],
        },
      ),
      listSuspendedUsers: build.query<
        ListSuspendedUsersApiResponse,
        ListSuspendedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      approveTrack: build.mutation<ApproveTrackApiResponse, ApproveTrackApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/tracks/${encodeURIComponent(String(queryArg.id))}/approve`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["moderation", "tracks"],
        },
      ),
      rejectTrack: build.mutation<RejectTrackApiResponse, RejectTrackApiArg>({
        query: (queryArg) => ({
          url: `/moderation/tracks/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
          body: queryArg.decisionReason,
        }),
        invalidatesTags: ["moderation", "tracks"],
      }),
      approvePlace: build.mutation<ApprovePlaceApiResponse, ApprovePlaceApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/places/${encodeURIComponent(String(queryArg.id))}/approve`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["moderation", "places"],
        },
      ),
      rejectPlace: build.mutation<RejectPlaceApiResponse, RejectPlaceApiArg>({
        query: (queryArg) => ({
          url: `/moderation/places/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
          body: queryArg.decisionReason,
        }),
        invalidatesTags: ["moderation", "places"],
      }),
      dismissReport: build.mutation<
        DismissReportApiResponse,
        DismissReportApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}/dismiss`,
          method: "POST",
        }),
        invalidatesTags: ["moderation"],
      }),
      removeReportedContent: build.mutation<
        RemoveReportedContentApiResponse,
        RemoveReportedContentApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}/remove`,
          method: "POST",
          body: queryArg.decisionReason,
        }),
        invalidatesTags: [
          "moderation",
          "users",
          "trips",
          "chats",
          "clubs",
          "stories",
          "market",
          "tracks",
          "places",
        ],
      }),
      suspendUser: build.mutation<SuspendUserApiResponse, SuspendUserApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.decisionReason,
        }),
        invalidatesTags: ["moderation", "users"],
      }),
      restoreUser: build.mutation<RestoreUserApiResponse, RestoreUserApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation", "users"],
      }),
      getMyStatistics: build.query<
        GetMyStatisticsApiResponse,
        GetMyStatisticsApiArg
      >({
        query: () => ({ url: `/me/statistics` }),
        providesTags: ["account", "trips", "clubs"],
      }),
      exportMyData: build.query<ExportMyDataApiResponse, ExportMyDataApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: ["account"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.meUpdate,
        }),
        invalidatesTags: [
          "users",
          "trips",
          "stories",
          "chats",
          "clubs",
          "market",
          "messages",
          "moderation",
          "notifications",
          "places",
          "tracks",
        ],
      }),
      listFollowedUsers: build.query<
        ListFollowedUsersApiResponse,
        ListFollowedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["users"],
      }),
      listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/followers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["users"],
        },
      ),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["users"],
      }),
      findUsersByPhone: build.mutation<
        FindUsersByPhoneApiResponse,
        FindUsersByPhoneApiArg
      >({
        query: (queryArg) => ({
          url: `/users/lookup`,
          method: "POST",
          body: queryArg.phoneLookup,
        }),
        invalidatesTags: ["lookup"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["users"],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: "PUT",
        }),
        invalidatesTags: ["users", "trips", "stories"],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
            method: "DELETE",
          }),
          invalidatesTags: ["users", "trips", "stories"],
        },
      ),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "PUT",
        }),
        invalidatesTags: [
          "users",
          "trips",
          "stories",
          "chats",
          "clubs",
          "market",
          "messages",
          "moderation",
          "notifications",
          "places",
          "tracks",
        ],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "users",
          "trips",
          "stories",
          "chats",
          "clubs",
          "market",
          "messages",
          "moderation",
          "notifications",
          "places",
          "tracks",
        ],
      }),
      createVerification: build.mutation<
        CreateVerificationApiResponse,
        CreateVerificationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verifications`,
          method: "POST",
          body: queryArg.verificationCreate,
        }),
        invalidatesTags: ["auth"],
      }),
      getVerification: build.query<
        GetVerificationApiResponse,
        GetVerificationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verifications/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/me/devices` }),
        providesTags: ["devices"],
      }),
      revokeDevice: build.mutation<RevokeDeviceApiResponse, RevokeDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/devices/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["devices"],
        },
      ),
      listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
        query: () => ({ url: `/regions` }),
        providesTags: ["regions"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListTripsApiResponse =
  /** status 200 Successful Response */ PageTripSummary;
export type ListTripsApiArg = {
  cursor?: string | null;
  limit?: number;
  vehicleTypes?: VehicleType[];
  difficulties?: number[];
  isFollowingOnly?: boolean;
};
export type CreateTripApiResponse =
  /** status 201 Successful Response */ TripDetail;
export type CreateTripApiArg = {
  tripCreate: TripCreate;
};
export type ListCalendarTripsApiResponse =
  /** status 200 Successful Response */ PageTripSummary;
export type ListCalendarTripsApiArg = {
  date?: string | null;
  cursor?: string | null;
  limit?: number;
  vehicleTypes?: VehicleType[];
  difficulties?: number[];
  isFollowingOnly?: boolean;
  /** YYYY-MM */
  month: string;
};
export type GetCalendarDaysApiResponse =
  /** status 200 Successful Response */ CalendarDays;
export type GetCalendarDaysApiArg = {
  vehicleTypes?: VehicleType[];
  difficulties?: number[];
  isFollowingOnly?: boolean;
  /** YYYY-MM */
  month: string;
};
export type ListMyTripsApiResponse =
  /** status 200 Successful Response */ PageMyTrip;
export type ListMyTripsApiArg = {
  scope?: MyTripsScope;
  cursor?: string | null;
  limit?: number;
};
export type ListUserTripsApiResponse =
  /** status 200 Successful Response */ PageTripSummary;
export type ListUserTripsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListClubTripsApiResponse =
  /** status 200 Successful Response */ PageTripSummary;
export type ListClubTripsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetTripApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type GetTripApiArg = {
  id: string;
  inviteToken?: string | null;
};
export type UpdateTripApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type UpdateTripApiArg = {
  id: string;
  tripUpdate: TripUpdate;
};
export type DeleteTripDraftApiResponse = unknown;
export type DeleteTripDraftApiArg = {
  id: string;
};
export type CompleteTripApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type CompleteTripApiArg = {
  id: string;
};
export type CancelTripApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type CancelTripApiArg = {
  id: string;
  tripCancellation: TripCancellation;
};
export type ResetTripInviteApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type ResetTripInviteApiArg = {
  id: string;
};
export type GetTripForecastApiResponse =
  /** status 200 Successful Response */ Forecast;
export type GetTripForecastApiArg = {
  id: string;
};
export type GetTripEventApiResponse = unknown;
export type GetTripEventApiArg = {
  id: string;
};
export type JoinTripApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type JoinTripApiArg = {
  id: string;
  inviteToken?: string | null;
  joinRequest: JoinRequest;
};
export type LeaveTripApiResponse = unknown;
export type LeaveTripApiArg = {
  id: string;
};
export type SetTripVehicleApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type SetTripVehicleApiArg = {
  id: string;
  vehicleChoice: VehicleChoice;
};
export type JoinTripWaitlistApiResponse =
  /** status 200 Successful Response */ TripDetail;
export type JoinTripWaitlistApiArg = {
  id: string;
  inviteToken?: string | null;
  joinRequest: JoinRequest;
};
export type LeaveTripWaitlistApiResponse = unknown;
export type LeaveTripWaitlistApiArg = {
  id: string;
};
export type CloseCompletionOfferApiResponse = unknown;
export type CloseCompletionOfferApiArg = {
  id: string;
  offer: CompletionOffer;
};
export type GetTripRosterApiResponse =
  /** status 200 Successful Response */ Roster;
export type GetTripRosterApiArg = {
  id: string;
};
export type RemoveTripParticipantApiResponse = unknown;
export type RemoveTripParticipantApiArg = {
  id: string;
  userId: string;
};
export type MarkParticipantPaidApiResponse = unknown;
export type MarkParticipantPaidApiArg = {
  id: string;
  userId: string;
};
export type MarkParticipantUnpaidApiResponse = unknown;
export type MarkParticipantUnpaidApiArg = {
  id: string;
  userId: string;
};
export type GetTripTrackApiResponse =
  /** status 200 Successful Response */ TrackDetail;
export type GetTripTrackApiArg = {
  id: string;
};
export type DownloadTripTrackApiResponse = unknown;
export type DownloadTripTrackApiArg = {
  id: string;
};
export type CreateTripReviewApiResponse =
  /** status 201 Successful Response */ TripReviewItem;
export type CreateTripReviewApiArg = {
  id: string;
  tripReviewCreate: TripReviewCreate;
};
export type ListTripReviewsApiResponse =
  /** status 200 Successful Response */ PageTripReviewItem;
export type ListTripReviewsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListGuideReviewsApiResponse =
  /** status 200 Successful Response */ PageTripReviewItem;
export type ListGuideReviewsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetGuideProfileApiResponse =
  /** status 200 Successful Response */ GuideProfile;
export type GetGuideProfileApiArg = {
  id: string;
};
export type ListRegionGuidesApiResponse =
  /** status 200 Successful Response */ PageRankedGuide;
export type ListRegionGuidesApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ListStoriesApiResponse =
  /** status 200 Successful Response */ PageStoryView;
export type ListStoriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateStoryApiResponse =
  /** status 201 Successful Response */ StoryView;
export type CreateStoryApiArg = {
  storyCreate: StoryCreate;
};
export type GetStoryApiResponse =
  /** status 200 Successful Response */ StoryView;
export type GetStoryApiArg = {
  id: string;
};
export type DeleteStoryApiResponse = unknown;
export type DeleteStoryApiArg = {
  id: string;
};
export type LikeStoryApiResponse = unknown;
export type LikeStoryApiArg = {
  id: string;
};
export type UnlikeStoryApiResponse = unknown;
export type UnlikeStoryApiArg = {
  id: string;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ PageStoryComment;
export type ListCommentsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ StoryComment;
export type CreateCommentApiArg = {
  id: string;
  commentCreate: CommentCreate;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ PageChatMessage;
export type ListMessagesApiArg = {
  id: string;
  after?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  id: string;
  messageId: string;
};
export type ListChatsApiResponse =
  /** status 200 Successful Response */ PageChatSummary;
export type ListChatsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Successful Response */ UnreadMessageCount;
export type CountUnreadMessagesApiArg = void;
export type OpenDirectChatApiResponse =
  /** status 200 Successful Response */ ChatDetail;
export type OpenDirectChatApiArg = {
  directChatCreate: DirectChatCreate;
};
export type GetChatApiResponse =
  /** status 200 Successful Response */ ChatDetail;
export type GetChatApiArg = {
  id: string;
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
  id: string;
  readPosition: ReadPosition;
};
export type MuteChatApiResponse = unknown;
export type MuteChatApiArg = {
  id: string;
};
export type UnmuteChatApiResponse = unknown;
export type UnmuteChatApiArg = {
  id: string;
};
export type ListListingsApiResponse =
  /** status 200 Successful Response */ PageListingSummary;
export type ListListingsApiArg = {
  query?: string;
  city?: string;
  category?: ListingCategory | null;
  minPrice?: number | null;
  maxPrice?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateListingApiResponse =
  /** status 201 Successful Response */ ListingDetail;
export type CreateListingApiArg = {
  listingCreate: ListingCreate;
};
export type ListMyListingsApiResponse =
  /** status 200 Successful Response */ PageListingSummary;
export type ListMyListingsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetListingApiResponse =
  /** status 200 Successful Response */ ListingDetail;
export type GetListingApiArg = {
  id: string;
};
export type UpdateListingApiResponse =
  /** status 200 Successful Response */ ListingDetail;
export type UpdateListingApiArg = {
  id: string;
  listingUpdate: ListingUpdate;
};
export type DeleteListingApiResponse = unknown;
export type DeleteListingApiArg = {
  id: string;
};
export type ListClubsApiResponse =
  /** status 200 Successful Response */ PageClubSummary;
export type ListClubsApiArg = {
  query?: string;
  scope?: "administered" | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateClubApiResponse =
  /** status 201 Successful Response */ ClubDetail;
export type CreateClubApiArg = {
  clubCreate: ClubCreate;
};
export type GetClubApiResponse =
  /** status 200 Successful Response */ ClubDetail;
export type GetClubApiArg = {
  id: string;
};
export type UpdateClubApiResponse =
  /** status 200 Successful Response */ ClubDetail;
export type UpdateClubApiArg = {
  id: string;
  clubUpdate: ClubUpdate;
};
export type DeleteClubApiResponse = unknown;
export type DeleteClubApiArg = {
  id: string;
};
export type JoinClubApiResponse =
  /** status 200 Successful Response */ ClubDetail;
export type JoinClubApiArg = {
  id: string;
  body: MembershipRequest | null;
};
export type LeaveClubApiResponse = unknown;
export type LeaveClubApiArg = {
  id: string;
};
export type ListClubMembersApiResponse =
  /** status 200 Successful Response */ PageClubMember;
export type ListClubMembersApiArg = {
  id: string;
  query?: string;
  cursor?: string | null;
  limit?: number;
};
export type RemoveClubMemberApiResponse = unknown;
export type RemoveClubMemberApiArg = {
  id: string;
  userId: string;
};
export type ChangeClubRoleApiResponse = unknown;
export type ChangeClubRoleApiArg = {
  id: string;
  userId: string;
  roleUpdate: RoleUpdate;
};
export type ListClubRequestsApiResponse =
  /** status 200 Successful Response */ PageClubApplicant;
export type ListClubRequestsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ApproveClubRequestApiResponse = unknown;
export type ApproveClubRequestApiArg = {
  id: string;
  userId: string;
};
export type RejectClubRequestApiResponse = unknown;
export type RejectClubRequestApiArg = {
  id: string;
  userId: string;
};
export type ListClubBansApiResponse =
  /** status 200 Successful Response */ PageClubApplicant;
export type ListClubBansApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type BanClubUserApiResponse = unknown;
export type BanClubUserApiArg = {
  id: string;
  userId: string;
};
export type UnbanClubUserApiResponse = unknown;
export type UnbanClubUserApiArg = {
  id: string;
  userId: string;
};
export type ListClubNewsApiResponse =
  /** status 200 Successful Response */ PageClubNewsItem;
export type ListClubNewsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateClubNewsApiResponse =
  /** status 201 Successful Response */ ClubNewsItem;
export type CreateClubNewsApiArg = {
  id: string;
  clubNewsCreate: ClubNewsCreate;
};
export type GetClubNewsApiResponse =
  /** status 200 Successful Response */ ClubNewsItem;
export type GetClubNewsApiArg = {
  id: string;
  newsId: string;
};
export type UpdateClubNewsApiResponse =
  /** status 200 Successful Response */ ClubNewsItem;
export type UpdateClubNewsApiArg = {
  id: string;
  newsId: string;
  clubNewsContent: ClubNewsContent;
};
export type DeleteClubNewsApiResponse = unknown;
export type DeleteClubNewsApiArg = {
  id: string;
  newsId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationItem;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadNotificationCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type UploadPhotoApiResponse =
  /** status 201 Successful Response */ UploadedPhoto;
export type UploadPhotoApiArg = {
  bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoApiResponse = unknown;
export type GetPhotoApiArg = {
  name: string;
  variant?: Variant;
};
export type GetGarageApiResponse = /** status 200 Successful Response */ Garage;
export type GetGarageApiArg = void;
export type CreateVehicleApiResponse = unknown;
export type CreateVehicleApiArg = {
  vehicleCreate: VehicleCreate;
};
export type UpdateVehicleApiResponse = unknown;
export type UpdateVehicleApiArg = {
  id: string;
  vehicleUpdate: VehicleUpdate;
};
export type DeleteVehicleApiResponse = unknown;
export type DeleteVehicleApiArg = {
  id: string;
};
export type UpdateVehicleReadingApiResponse = unknown;
export type UpdateVehicleReadingApiArg = {
  id: string;
  readingUpdate: ReadingUpdate;
};
export type CreateServiceEntryApiResponse = unknown;
export type CreateServiceEntryApiArg = {
  serviceEntryCreate: ServiceEntryCreate;
};
export type UpdateServiceEntryApiResponse = unknown;
export type UpdateServiceEntryApiArg = {
  id: string;
  serviceEntryUpdate: ServiceEntryUpdate;
};
export type DeleteServiceEntryApiResponse = unknown;
export type DeleteServiceEntryApiArg = {
  id: string;
};
export type ResetChecklistApiResponse = unknown;
export type ResetChecklistApiArg = void;
export type SaveChecklistItemApiResponse = unknown;
export type SaveChecklistItemApiArg = {
  id: string;
  checklistItemUpdate: ChecklistItemUpdate;
};
export type DeleteChecklistItemApiResponse = unknown;
export type DeleteChecklistItemApiArg = {
  id: string;
};
export type ListTracksApiResponse =
  /** status 200 Successful Response */ PageTrackSummary;
export type ListTracksApiArg = {
  vehicleTypes?: VehicleType[];
  regionId?: string | null;
  scope?: "library" | "mine";
  query?: string;
  cursor?: string | null;
  limit?: number;
};
export type UploadTrackApiResponse =
  /** status 201 Successful Response */ TrackDetail;
export type UploadTrackApiArg = {
  trackUpload: TrackUpload;
};
export type GetTrackApiResponse =
  /** status 200 Successful Response */ TrackDetail;
export type GetTrackApiArg = {
  id: string;
};
export type UpdateTrackApiResponse =
  /** status 200 Successful Response */ TrackDetail;
export type UpdateTrackApiArg = {
  id: string;
  trackUpdate: TrackUpdate;
};
export type DeleteTrackApiResponse = unknown;
export type DeleteTrackApiArg = {
  id: string;
};
export type DownloadTrackApiResponse = unknown;
export type DownloadTrackApiArg = {
  id: string;
};
export type ListPlacesApiResponse =
  /** status 200 Successful Response */ PagePlaceSummary;
export type ListPlacesApiArg = {
  scope?: "directory" | "mine";
  query?: string;
  category?: PlaceCategory | null;
  cursor?: string | null;
  limit?: number;
};
export type ProposePlaceApiResponse =
  /** status 201 Successful Response */ PlaceDetail;
export type ProposePlaceApiArg = {
  placeCreate: PlaceCreate;
};
export type ListPlaceMarkersApiResponse =
  /** status 200 Successful Response */ PlaceMarker[];
export type ListPlaceMarkersApiArg = {
  query?: string;
};
export type GetPlaceApiResponse =
  /** status 200 Successful Response */ PlaceDetail;
export type GetPlaceApiArg = {
  id: string;
};
export type UpdatePlaceApiResponse =
  /** status 200 Successful Response */ PlaceDetail;
export type UpdatePlaceApiArg = {
  id: string;
  placeUpdate: PlaceUpdate;
};
export type DeletePlaceApiResponse = unknown;
export type DeletePlaceApiArg = {
  id: string;
};
export type ListPlaceReviewsApiResponse =
  /** status 200 Successful Response */ PagePlaceReviewDetail;
export type ListPlaceReviewsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type SavePlaceReviewApiResponse =
  /** status 200 Successful Response */ PlaceDetail;
export type SavePlaceReviewApiArg = {
  id: string;
  placeReviewWrite: PlaceReviewWrite;
};
export type DeletePlaceReviewApiResponse = unknown;
export type DeletePlaceReviewApiArg = {
  id: string;
};
export type CreateReportApiResponse =
  /** status 201 Successful Response */ ReportReceipt;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type GetQueueCountsApiResponse =
  /** status 200 Successful Response */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListPendingTracksApiResponse =
  /** status 200 Successful Response */ PagePendingTrack;
export type ListPendingTracksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListPendingPlacesApiResponse =
  /** status 200 Successful Response */ PagePendingPlace;
export type ListPendingPlacesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListOpenReportsApiResponse =
  /** status 200 Successful Response */ PageOpenReport;
export type ListOpenReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListDecisionsApiResponse =
  /** status 200 Successful Response */ PageDecisionRecord;
export type ListDecisionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListSuspendedUsersApiResponse =
  /** status 200 Successful Response */ PageSuspendedUser;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveTrackApiResponse = unknown;
export type ApproveTrackApiArg = {
  id: string;
  body: SubmissionApproval | null;
};
export type RejectTrackApiResponse = unknown;
export type RejectTrackApiArg = {
  id: string;
  decisionReason: DecisionReason;
};
export type ApprovePlaceApiResponse = unknown;
export type ApprovePlaceApiArg = {
  id: string;
  body: SubmissionApproval | null;
};
export type RejectPlaceApiResponse = unknown;
export type RejectPlaceApiArg = {
  id: string;
  decisionReason: DecisionReason;
};
export type DismissReportApiResponse = unknown;
export type DismissReportApiArg = {
  id: string;
};
export type RemoveReportedContentApiResponse = unknown;
export type RemoveReportedContentApiArg = {
  id: string;
  decisionReason: DecisionReason;
};
export type SuspendUserApiResponse = unknown;
export type SuspendUserApiArg = {
  id: string;
  decisionReason: DecisionReason;
};
export type RestoreUserApiResponse = unknown;
export type RestoreUserApiArg = {
  id: string;
};
export type GetMyStatisticsApiResponse =
  /** status 200 Successful Response */ AccountStatistics;
export type GetMyStatisticsApiArg = void;
export type ExportMyDataApiResponse =
  /** status 200 Successful Response */ AccountExport;
export type ExportMyDataApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type ListFollowedUsersApiResponse =
  /** status 200 Successful Response */ PageRelatedUser;
export type ListFollowedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFollowersApiResponse =
  /** status 200 Successful Response */ PageRelatedUser;
export type ListFollowersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ PageUserSummary;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type FindUsersByPhoneApiResponse =
  /** status 200 Successful Response */ PhoneMatches;
export type FindUsersByPhoneApiArg = {
  phoneLookup: PhoneLookup;
};
export type GetUserApiResponse = /** status 200 Successful Response */ Profile;
export type GetUserApiArg = {
  id: string;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type CreateVerificationApiResponse =
  /** status 201 Successful Response */ Verification;
export type CreateVerificationApiArg = {
  verificationCreate: VerificationCreate;
};
export type GetVerificationApiResponse =
  /** status 200 Successful Response */ VerificationResult;
export type GetVerificationApiArg = {
  id: string;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ TokenPair;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListDevicesApiResponse =
  /** status 200 Successful Response */ PageSignedInDevice;
export type ListDevicesApiArg = void;
export type RevokeDeviceApiResponse = unknown;
export type RevokeDeviceApiArg = {
  id: string;
};
export type ListRegionsApiResponse =
  /** status 200 Successful Response */ PageRegion;
export type ListRegionsApiArg = void;
export type VehicleType = "buggy_utv" | "atv" | "suv" | "snowmobile" | "enduro";
export type TripVisibility = "open" | "club" | "link";
export type TripStatus = "draft" | "published" | "completed" | "cancelled";
export type UserSummary = {
  id: string;
  name: string;
  avatarUrl: string | null;
};
export type GuideBadge = "guide" | "top_guide";
export type TripSummary = {
  id: string;
  regionId: string;
  title: string;
  startDate: string;
  endDate: string;
  seatsLeft: number;
  vehicleTypes: VehicleType[];
  difficulty: number;
  price: number;
  coverUrl: string | null;
  visibility: TripVisibility;
  status: TripStatus;
  guide: UserSummary | null;
  guideBadge: GuideBadge;
  guideRating: number | null;
  isJoined: boolean;
};
export type PageTripSummary = {
  items: TripSummary[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type ReviewTarget = "guide" | "trip";
export type TripClub = {
  id: string;
  name: string;
};
export type CompletionOffer = "odometer" | "story";
export type TripVehicle = {
  id: string;
  name: string;
  modelName: string;
  type: VehicleType;
};
export type TripDetail = {
  id: string;
  regionId: string;
  title: string;
  startDate: string;
  endDate: string;
  seatsLeft: number;
  vehicleTypes: VehicleType[];
  difficulty: number;
  price: number;
  coverUrl: string | null;
  visibility: TripVisibility;
  status: TripStatus;
  guide: UserSummary | null;
  guideBadge: GuideBadge;
  guideRating: number | null;
  isJoined: boolean;
  isWaitlisted: boolean;
  hasEnded: boolean;
  cancellationReason: string;
  reviewableTargets: ReviewTarget[];
  guideId: string | null;
  description: string;
  destination: string;
  meetTime: string | null;
  meetLat: number;
  meetLng: number;
  meetLabel: string;
  seats: number;
  lodging: string;
  clubId: string | null;
  club: TripClub | null;
  trackId: string | null;
  completionOffers: CompletionOffer[];
  inviteToken: string | null;
  participants: UserSummary[];
  myVehicle: TripVehicle | null;
  waitlistCount: number;
  waitlistPosition: number | null;
  hasStarted: boolean;
  isGuide: boolean;
  canJoin: boolean;
  canLeave: boolean;
  canEdit: boolean;
  canOpenChat: boolean;
};
export type TripCreate = {
  id?: string;
  regionId: string;
  title: string;
  description?: string;
  destination?: string;
  startDate: string;
  endDate: string;
  meetTime?: string | null;
  meetLat: number;
  meetLng: number;
  meetLabel?: string;
  seats: number;
  vehicleTypes: VehicleType[];
  difficulty: number;
  lodging?: string;
  /** Minor units */
  price?: number;
  coverUrl?: string | null;
  trackId?: string | null;
  visibility?: TripVisibility;
  clubId?: string | null;
  status?: "draft" | "published";
};
export type CalendarDay = {
  date: string;
  tripCount: number;
};
export type CalendarDays = {
  days: CalendarDay[];
};
export type MyTrip = {
  id: string;
  regionId: string;
  title: string;
  startDate: string;
  endDate: string;
  seatsLeft: number;
  vehicleTypes: VehicleType[];
  difficulty: number;
  price: number;
  coverUrl: string | null;
  visibility: TripVisibility;
  status: TripStatus;
  guide: UserSummary | null;
  guideBadge: GuideBadge;
  guideRating: number | null;
  isJoined: boolean;
  isWaitlisted: boolean;
  hasEnded: boolean;
  cancellationReason: string;
  reviewableTargets: ReviewTarget[];
};
export type PageMyTrip = {
  items: MyTrip[];
  nextCursor: string | null;
};
export type MyTripsScope = "upcoming" | "drafts" | "past";
export type TripUpdate = {
  regionId?: string;
  title?: string;
  description?: string;
  destination?: string;
  startDate?: string;
  endDate?: string;
  meetTime?: string | null;
  meetLat?: number;
  meetLng?: number;
  meetLabel?: string;
  seats?: number;
  vehicleTypes?: VehicleType[];
  difficulty?: number;
  lodging?: string;
  /** Minor units */
  price?: number;
  coverUrl?: string | null;
  trackId?: string | null;
  visibility?: TripVisibility;
  clubId?: string | null;
  status?: "published";
};
export type TripCancellation = {
  reason?: string;
};
export type WeatherSummary =
  | "clear"
  | "partly_cloudy"
  | "cloudy"
  | "fog"
  | "drizzle"
  | "rain"
  | "freezing_rain"
  | "snow"
  | "thunderstorm"
  | "unknown";
export type DailyForecast = {
  date: string;
  tempMin: number;
  tempMax: number;
  summary: WeatherSummary;
};
export type Attribution = {
  name: string;
  url: string;
};
export type Forecast = {
  days: DailyForecast[];
  attribution: Attribution | null;
};
export type JoinRequest = {
  inviteToken?: string | null;
};
export type VehicleChoice = {
  vehicleId: string | null;
};
export type RosterEntry = {
  user: UserSummary;
  vehicle: TripVehicle | null;
  isPaid: boolean;
  phone: string | null;
  emergencyContact: string | null;
};
export type Roster = {
  tripTitle: string;
  price: number;
  seats: number;
  isFrozen: boolean;
  participants: RosterEntry[];
  waitlist: UserSummary[];
};
export type ApprovalStatus = "pending" | "approved" | "rejected";
export type TrackPoint = {
  lat: number;
  lng: number;
};
export type TrackWaypoint = {
  lat: number;
  lng: number;
  name: string;
  description: string;
};
export type TrackDetail = {
  id: string;
  title: string;
  regionId: string;
  vehicleTypes: VehicleType[];
  lengthKm: number;
  climbMeters: number | null;
  /** SVG path data in a square of 100 units */
  outline: string;
  status: ApprovalStatus;
  rejectionReason: string;
  createdAt: string;
  authorId: string | null;
  author: UserSummary | null;
  description: string;
  /** The path of the GPX file; it needs the access token */
  fileUrl: string;
  pointCount: number;
  waypointCount: number;
  /** The number of riders who downloaded the file */
  downloadCount: number;
  /** Segments, with at most 1,000 points */
  preview: TrackPoint[][];
  /** Metres, at equal distances */
  elevationProfile: number[];
  /** The first 100 */
  waypoints: TrackWaypoint[];
  canEdit: boolean;
};
export type TripReference = {
  id: string;
  title: string;
};
export type TripReviewItem = {
  id: string;
  author: UserSummary | null;
  targetType: ReviewTarget;
  stars: number;
  text: string;
  createdAt: string;
  trip: TripReference | null;
};
export type TripReviewCreate = {
  targetType: ReviewTarget;
  stars: number;
  text?: string;
};
export type PageTripReviewItem = {
  items: TripReviewItem[];
  nextCursor: string | null;
};
export type RegionRank = {
  regionId: string;
  rank: number;
  badge: GuideBadge;
};
export type GuideProfile = {
  badge: GuideBadge | null;
  completedTrips: number;
  avgRating: number | null;
  reviewCount: number;
  peopleTaken: number;
  riddenTrips: number;
  ranks: RegionRank[];
};
export type RankedGuide = {
  id: string;
  name: string;
  avatarUrl: string | null;
  rank: number;
  badge: GuideBadge;
  completedTrips: number;
  avgRating: number | null;
  peopleTaken: number;
};
export type PageRankedGuide = {
  items: RankedGuide[];
  nextCursor: string | null;
};
export type Health = {
  status: "ok";
};
export type StoryTrip = {
  id: string;
  title: string;
};
export type StoryView = {
  id: string;
  authorId: string;
  author: UserSummary;
  photoUrls: string[];
  caption: string;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  isAuthorFollowed: boolean;
  canDelete: boolean;
  createdAt: string;
  trip: StoryTrip | null;
  authorBadge: GuideBadge | null;
};
export type PageStoryView = {
  items: StoryView[];
  nextCursor: string | null;
};
export type StoryCreate = {
  id?: string;
  photoUrls: string[];
  caption?: string;
  tripId?: string | null;
};
export type StoryComment = {
  id: string;
  storyId: string;
  parentId: string | null;
  author: UserSummary;
  /** Null when the parent is deleted or hidden */
  parentAuthorName: string | null;
  depth: number;
  text: string;
  canDelete: boolean;
  createdAt: string;
};
export type PageStoryComment = {
  items: StoryComment[];
  nextCursor: string | null;
};
export type CommentCreate = {
  id?: string;
  parentId?: string | null;
  text: string;
};
export type SystemEvent =
  | "dates_changed"
  | "time_changed"
  | "meeting_point_changed"
  | "price_changed"
  | "trip_cancelled"
  | "trip_completed";
export type ChatMessage = {
  id: string;
  chatId: string;
  sequence: number;
  senderId: string | null;
  sender: UserSummary | null;
  text: string | null;
  photoUrl: string | null;
  width: number | null;
  height: number | null;
  systemEvent: SystemEvent | null;
  createdAt: string;
};
export type PageChatMessage = {
  items: ChatMessage[];
  nextCursor: string | null;
};
export type ChatKind = "trip" | "club" | "region" | "direct";
export type ChatSummary = {
  id: string;
  kind: ChatKind;
  /** The trip, club or region */
  refId: string | null;
  title: string;
  /** The other user of a direct chat */
  peer: UserSummary | null;
  isMuted: boolean;
  /** Counted up to 100 */
  unreadCount: number;
  lastMessage: ChatMessage | null;
};
export type PageChatSummary = {
  items: ChatSummary[];
  nextCursor: string | null;
};
export type UnreadMessageCount = {
  count: number;
};
export type ChatDetail = {
  id: string;
  kind: ChatKind;
  /** The trip, club or region */
  refId: string | null;
  title: string;
  /** The other user of a direct chat */
  peer: UserSummary | null;
  isMuted: boolean;
  /** Counted up to 100 */
  unreadCount: number;
  memberCount: number;
  /** The guide, or the club's admins */
  moderatorIds: string[];
  canModerate: boolean;
  /** The viewer has blocked `peer` */
  isPeerBlocked: boolean;
};
export type DirectChatCreate = {
  userId: string;
};
export type ReadPosition = {
  sequence: number;
};
export type ListingCategory = "vehicle" | "parts" | "tyres" | "tuning";
export type ListingStatus = "active" | "sold";
export type ListingSummary = {
  id: string;
  sellerId: string;
  category: ListingCategory;
  title: string;
  price: number;
  city: string;
  photoUrls: string[];
  status: ListingStatus;
  createdAt: string;
};
export type PageListingSummary = {
  items: ListingSummary[];
  nextCursor: string | null;
};
export type Meter = "km" | "hours";
export type JobCode =
  | "oil"
  | "oil_filter"
  | "air_filter"
  | "gearbox"
  | "cvt_belt"
  | "chain"
  | "spark_plugs"
  | "brakes"
  | "coolant"
  | "tyres"
  | "repair"
  | "other";
export type ListingServiceEntry = {
  date: string;
  reading: number;
  jobCodes: JobCode[];
};
export type ListingServiceLog = {
  modelName: string;
  year: number | null;
  meter: Meter;
  reading: number;
  entryCount: number;
  /** The newest 100, newest first */
  entries: ListingServiceEntry[];
};
export type ListingDetail = {
  id: string;
  sellerId: string;
  category: ListingCategory;
  title: string;
  price: number;
  city: string;
  photoUrls: string[];
  status: ListingStatus;
  createdAt: string;
  description: string;
  seller: UserSummary;
  canEdit: boolean;
  /** Returned only to the seller */
  vehicleId: string | null;
  serviceLog: ListingServiceLog | null;
};
export type ListingCreate = {
  id?: string;
  category: ListingCategory;
  title: string;
  description?: string;
  /** Minor units */
  price: number;
  city: string;
  photoUrls?: string[];
  /** Attaches the vehicle's service log */
  vehicleId?: string | null;
};
export type ListingUpdate = {
  category?: ListingCategory;
  title?: string;
  description?: string;
  /** Minor units */
  price?: number;
  city?: string;
  photoUrls?: string[];
  vehicleId?: string | null;
  status?: ListingStatus;
};
export type MembershipStatus = "pending" | "member" | "rejected" | "banned";
export type ClubRole = "owner" | "admin" | "member";
export type ClubSummary = {
  id: string;
  name: string;
  regionId: string;
  photoUrl: string | null;
  isClosed: boolean;
  memberCount: number;
  membershipStatus: MembershipStatus | null;
  /** Null unless the viewer is a member */
  role: ClubRole | null;
  canJoin: boolean;
  unreadCount: number;
};
export type PageClubSummary = {
  items: ClubSummary[];
  nextCursor: string | null;
};
export type ClubDetail = {
  id: string;
  name: string;
  regionId: string;
  photoUrl: string | null;
  isClosed: boolean;
  memberCount: number;
  membershipStatus: MembershipStatus | null;
  /** Null unless the viewer is a member */
  role: ClubRole | null;
  canJoin: boolean;
  unreadCount: number;
  description: string;
  adminIds: string[];
  /** The note of the viewer's request */
  note: string | null;
  /** Set after a rejection */
  reapplyAt: string | null;
  /** 0 unless the viewer is an admin */
  requestCount: number;
  canViewContent: boolean;
  canManage: boolean;
};
export type ClubCreate = {
  id?: string;
  name: string;
  description?: string;
  regionId: string;
  photoUrl?: string | null;
  isClosed?: boolean;
};
export type ClubUpdate = {
  name?: string;
  description?: string;
  regionId?: string;
  photoUrl?: string | null;
  isClosed?: boolean;
};
export type MembershipRequest = {
  note?: string;
};
export type ClubMember = {
  id: string;
  name: string;
  avatarUrl: string | null;
  role: ClubRole;
  joinedAt: string;
  canRemove: boolean;
  canChangeRole: boolean;
};
export type PageClubMember = {
  items: ClubMember[];
  nextCursor: string | null;
};
export type RoleUpdate = {
  role: ClubRole;
};
export type ClubApplicant = {
  id: string;
  name: string;
  avatarUrl: string | null;
  note: string;
  statusChangedAt: string;
};
export type PageClubApplicant = {
  items: ClubApplicant[];
  nextCursor: string | null;
};
export type ClubNewsItem = {
  id: string;
  clubId: string;
  author: UserSummary;
  text: string;
  photoUrls: string[];
  createdAt: string;
  editedAt: string | null;
  canEdit: boolean;
  canDelete: boolean;
};
export type PageClubNewsItem = {
  items: ClubNewsItem[];
  nextCursor: string | null;
};
export type ClubNewsCreate = {
  text?: string;
  photoUrls?: string[];
  id?: string;
};
export type ClubNewsContent = {
  text?: string;
  photoUrls?: string[];
};
export type NotificationKind =
  | "new_sign_in"
  | "new_follower"
  | "trip_published"
  | "trip_joined"
  | "trip_left"
  | "trip_changed"
  | "trip_cancelled"
  | "trip_seat_granted"
  | "trip_removed"
  | "trip_reminder"
  | "trip_completion_reminder"
  | "trip_completed"
  | "review_received"
  | "club_trip"
  | "club_request"
  | "club_approved"
  | "club_rejected"
  | "club_removed"
  | "club_role_changed"
  | "club_news"
  | "story_comment"
  | "comment_reply"
  | "track_approved"
  | "track_rejected"
  | "place_approved"
  | "place_rejected"
  | "content_removed"
  | "report_resolved"
  | "account_suspended"
  | "account_restored";
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  subjectId: string;
  subjectTitle: string;
  actor: UserSummary | null;
  detail: string;
  isRead: boolean;
  createdAt: string;
};
export type PageNotificationItem = {
  items: NotificationItem[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  count: number;
};
export type UploadedPhoto = {
  url: string;
  width: number;
  height: number;
};
export type BodyUploadPhoto = {
  file: Blob;
};
export type Variant = "full" | "small";
export type VehicleDetail = {
  id: string;
  type: VehicleType;
  modelId: string | null;
  modelName: string;
  nickname: string;
  year: number | null;
  meter: Meter;
  reading: number;
  readingUpdatedAt: string;
  intervals: {
    [key: string]: number;
  };
};
export type ServiceEntryDetail = {
  id: string;
  vehicleId: string;
  date: string;
  reading: number;
  cost: number;
  note: string;
  jobCodes: JobCode[];
};
export type ChecklistItemDetail = {
  id: string;
  /** Null for an item of the app's starter list */
  label: string | null;
  checked: boolean;
  isDeleted: boolean;
};
export type Garage = {
  vehicles: VehicleDetail[];
  entries: ServiceEntryDetail[];
  checklistItems: ChecklistItemDetail[];
};
export type VehicleCreate = {
  id?: string;
  type: VehicleType;
  modelId?: string | null;
  modelName: string;
  nickname?: string;
  year?: number | null;
  meter: Meter;
  reading?: number;
  readingUpdatedAt?: string;
};
export type VehicleUpdate = {
  type?: VehicleType;
  modelId?: string | null;
  modelName?: string;
  nickname?: string;
  year?: number | null;
  meter?: Meter;
  /** Merged by job code. 0 switches a job off; null restores its default. */
  intervals?: {
    [key: string]: number | null;
  };
};
export type ReadingUpdate = {
  reading: number;
  editedAt: string;
};
export type ServiceEntryCreate = {
  id?: string;
  vehicleId: string;
  date: string;
  reading: number;
  /** Minor units */
  cost?: number;
  note?: string;
  jobCodes: JobCode[];
};
export type ServiceEntryUpdate = {
  date?: string;
  reading?: number;
  /** Minor units */
  cost?: number;
  note?: string;
  jobCodes?: JobCode[];
};
export type ChecklistItemUpdate = {
  label?: string;
  checked?: boolean;
};
export type TrackSummary = {
  id: string;
  title: string;
  regionId: string;
  vehicleTypes: VehicleType[];
  lengthKm: number;
  climbMeters: number | null;
  /** SVG path data in a square of 100 units */
  outline: string;
  status: ApprovalStatus;
  rejectionReason: string;
  createdAt: string;
};
export type PageTrackSummary = {
  items: TrackSummary[];
  nextCursor: string | null;
};
export type TrackUpload = {
  id?: string;
  title: string;
  description?: string;
  regionId: string;
  vehicleTypes: VehicleType[];
  file: Blob;
};
export type TrackUpdate = {
  title?: string;
  description?: string;
  regionId?: string;
  vehicleTypes?: VehicleType[];
};
export type PlaceCategory = "parts" | "workshop" | "rental" | "lodge";
export type PlaceSummary = {
  id: string;
  category: PlaceCategory;
  name: string;
  lat: number;
  lng: number;
  hours: string;
  /** 0 with no review */
  rating: number;
  address: string;
  reviewCount: number;
  status: ApprovalStatus;
  rejectionReason: string;
};
export type PagePlaceSummary = {
  items: PlaceSummary[];
  nextCursor: string | null;
};
export type PlaceReviewDetail = {
  id: string;
  author: UserSummary | null;
  stars: number;
  text: string;
  createdAt: string;
};
export type PlaceDetail = {
  id: string;
  category: PlaceCategory;
  name: string;
  lat: number;
  lng: number;
  hours: string;
  /** 0 with no review */
  rating: number;
  address: string;
  reviewCount: number;
  status: ApprovalStatus;
  rejectionReason: string;
  description: string;
  phone: string;
  photoUrls: string[];
  ownReview: PlaceReviewDetail | null;
  canEdit: boolean;
  canReview: boolean;
};
export type PlaceCreate = {
  id?: string;
  category: PlaceCategory;
  name: string;
  description?: string;
  address: string;
  lat: number;
  lng: number;
  phone: string;
  hours?: string;
  photoUrls?: string[];
};
export type PlaceMarker = {
  id: string;
  category: PlaceCategory;
  name: string;
  lat: number;
  lng: number;
  hours: string;
  /** 0 with no review */
  rating: number;
};
export type PlaceUpdate = {
  category?: PlaceCategory;
  name?: string;
  description?: string;
  address?: string;
  lat?: number;
  lng?: number;
  phone?: string;
  hours?: string;
  photoUrls?: string[];
};
export type PagePlaceReviewDetail = {
  items: PlaceReviewDetail[];
  nextCursor: string | null;
};
export type PlaceReviewWrite = {
  stars: number;
  text?: string;
};
export type ReportReceipt = {
  id: string;
};
export type ReportTargetType =
  | "user"
  | "trip"
  | "trip_review"
  | "message"
  | "club"
  | "club_news"
  | "story"
  | "comment"
  | "listing"
  | "track"
  | "place"
  | "place_review";
export type ReportReason =
  "spam" | "abuse" | "fraud" | "danger" | "inappropriate" | "other";
export type ReportCreate = {
  id?: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  comment?: string;
};
export type QueueCounts = {
  trackCount: number;
  placeCount: number;
  reportCount: number;
};
export type PendingTrack = {
  author: UserSummary | null;
  description: string;
  submittedAt: string;
  id: string;
  title: string;
  regionId: string;
  vehicleTypes: VehicleType[];
  lengthKm: number;
  climbMeters: number | null;
  /** SVG path data in a square of 100 units */
  outline: string;
  status: ApprovalStatus;
  rejectionReason: string;
  createdAt: string;
  preview: TrackPoint[][];
};
export type PagePendingTrack = {
  items: PendingTrack[];
  nextCursor: string | null;
};
export type PendingPlace = {
  author: UserSummary | null;
  description: string;
  submittedAt: string;
  id: string;
  category: PlaceCategory;
  name: string;
  lat: number;
  lng: number;
  hours: string;
  /** 0 with no review */
  rating: number;
  address: string;
  reviewCount: number;
  status: ApprovalStatus;
  rejectionReason: string;
  phone: string;
  photoUrls: string[];
};
export type PagePendingPlace = {
  items: PendingPlace[];
  nextCursor: string | null;
};
export type OpenReport = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  comment: string;
  createdAt: string;
  reporter: UserSummary | null;
  author: UserSummary | null;
  contentTitle: string;
  contentText: string;
  contentPhotoUrls: string[];
  /** Open reports of this target; one decision resolves all */
  reportCount: number;
  isAuthorSuspended: boolean;
  canSuspendAuthor: boolean;
};
export type PageOpenReport = {
  items: OpenReport[];
  nextCursor: string | null;
};
export type DecisionAction =
  "approve" | "reject" | "remove" | "dismiss" | "suspend" | "restore";
export type DecisionRecord = {
  id: string;
  action: DecisionAction;
  targetType: ReportTargetType;
  targetTitle: string;
  reason: string;
  moderator: UserSummary | null;
  author: UserSummary | null;
  createdAt: string;
};
export type PageDecisionRecord = {
  items: DecisionRecord[];
  nextCursor: string | null;
};
export type SuspendedUser = {
  id: string;
  name: string;
  avatarUrl: string | null;
  suspendedAt: string;
  reason: string;
};
export type PageSuspendedUser = {
  items: SuspendedUser[];
  nextCursor: string | null;
};
export type SubmissionApproval = {
  /** The version that the moderator saw; a later edit gives 409 */
  submittedAt?: string | null;
};
export type DecisionReason = {
  reason: string;
};
export type AccountStatistics = {
  /** Published and completed trips, joined or guided */
  tripCount: number;
  clubCount: number;
};
export type AccountExport = {
  exportedAt: string;
  /** The user's rows by table */
  records: {
    [key: string]: {
      [key: string]: any;
    }[];
  };
};
export type Me = {
  id: string;
  name: string;
  avatarUrl: string | null;
  phone: string;
  regionIds: string[];
  isGuide: boolean;
  isModerator: boolean;
  isFindableByPhone: boolean;
  sharesContactsWithGuides: boolean;
  emergencyContact: string;
  createdAt: string;
};
export type MeUpdate = {
  name?: string;
  avatarUrl?: string | null;
  regionIds?: string[];
  isFindableByPhone?: boolean;
  sharesContactsWithGuides?: boolean;
  emergencyContact?: string;
};
export type RelatedUser = {
  id: string;
  name: string;
  avatarUrl: string | null;
  isFollowed: boolean;
};
export type PageRelatedUser = {
  items: RelatedUser[];
  nextCursor: string | null;
};
export type PageUserSummary = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type PhoneMatches = {
  items: RelatedUser[];
};
export type PhoneLookup = {
  phones: string[];
};
export type Profile = {
  id: string;
  name: string;
  avatarUrl: string | null;
  isFollowed: boolean;
  regionIds: string[];
  isGuide: boolean;
  createdAt: string;
  followerCount: number;
  followingCount: number;
  /** The viewer has blocked this user */
  isBlocked: boolean;
  /** The viewer may follow and message this user */
  canContact: boolean;
};
export type VerificationStatus = "waiting" | "verified" | "expired";
export type Verification = {
  id: string;
  callInNumber: string;
  status: VerificationStatus;
  expiresAt: string;
};
export type VerificationCreate = {
  phone: string;
  deviceName?: string;
};
export type VerificationResult = {
  id: string;
  callInNumber: string;
  status: VerificationStatus;
  expiresAt: string;
  accessToken?: string | null;
  refreshToken?: string | null;
  user?: Me | null;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type SignedInDevice = {
  id: string;
  name: string;
  createdAt: string;
  refreshedAt: string;
  isCurrent: boolean;
};
export type PageSignedInDevice = {
  items: SignedInDevice[];
  nextCursor: string | null;
};
export type Region = {
  id: string;
  name: string;
  nameRu: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type PageRegion = {
  items: Region[];
  nextCursor: string | null;
};
export const {
  useListTripsQuery,
  useCreateTripMutation,
  useListCalendarTripsQuery,
  useGetCalendarDaysQuery,
  useListMyTripsQuery,
  useListUserTripsQuery,
  useListClubTripsQuery,
  useGetTripQuery,
  useUpdateTripMutation,
  useDeleteTripDraftMutation,
  useCompleteTripMutation,
  useCancelTripMutation,
  useResetTripInviteMutation,
  useGetTripForecastQuery,
  useGetTripEventQuery,
  useJoinTripMutation,
  useLeaveTripMutation,
  useSetTripVehicleMutation,
  useJoinTripWaitlistMutation,
  useLeaveTripWaitlistMutation,
  useCloseCompletionOfferMutation,
  useGetTripRosterQuery,
  useRemoveTripParticipantMutation,
  useMarkParticipantPaidMutation,
  useMarkParticipantUnpaidMutation,
  useGetTripTrackQuery,
  useDownloadTripTrackQuery,
  useCreateTripReviewMutation,
  useListTripReviewsQuery,
  useListGuideReviewsQuery,
  useGetGuideProfileQuery,
  useListRegionGuidesQuery,
  useGetHealthQuery,
  useListStoriesQuery,
  useCreateStoryMutation,
  useGetStoryQuery,
  useDeleteStoryMutation,
  useLikeStoryMutation,
  useUnlikeStoryMutation,
  useListCommentsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useListMessagesQuery,
  useDeleteMessageMutation,
  useListChatsQuery,
  useCountUnreadMessagesQuery,
  useOpenDirectChatMutation,
  useGetChatQuery,
  useMarkChatReadMutation,
  useMuteChatMutation,
  useUnmuteChatMutation,
  useListListingsQuery,
  useCreateListingMutation,
  useListMyListingsQuery,
  useGetListingQuery,
  useUpdateListingMutation,
  useDeleteListingMutation,
  useListClubsQuery,
  useCreateClubMutation,
  useGetClubQuery,
  useUpdateClubMutation,
  useDeleteClubMutation,
  useJoinClubMutation,
  useLeaveClubMutation,
  useListClubMembersQuery,
  useRemoveClubMemberMutation,
  useChangeClubRoleMutation,
  useListClubRequestsQuery,
  useApproveClubRequestMutation,
  useRejectClubRequestMutation,
  useListClubBansQuery,
  useBanClubUserMutation,
  useUnbanClubUserMutation,
  useListClubNewsQuery,
  useCreateClubNewsMutation,
  useGetClubNewsQuery,
  useUpdateClubNewsMutation,
  useDeleteClubNewsMutation,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useGetGarageQuery,
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
  useDeleteVehicleMutation,
  useUpdateVehicleReadingMutation,
  useCreateServiceEntryMutation,
  useUpdateServiceEntryMutation,
  useDeleteServiceEntryMutation,
  useResetChecklistMutation,
  useSaveChecklistItemMutation,
  useDeleteChecklistItemMutation,
  useListTracksQuery,
  useUploadTrackMutation,
  useGetTrackQuery,
  useUpdateTrackMutation,
  useDeleteTrackMutation,
  useDownloadTrackQuery,
  useListPlacesQuery,
  useProposePlaceMutation,
  useListPlaceMarkersQuery,
  useGetPlaceQuery,
  useUpdatePlaceMutation,
  useDeletePlaceMutation,
  useListPlaceReviewsQuery,
  useSavePlaceReviewMutation,
  useDeletePlaceReviewMutation,
  useCreateReportMutation,
  useGetQueueCountsQuery,
  useListPendingTracksQuery,
  useListPendingPlacesQuery,
  useListOpenReportsQuery,
  useListDecisionsQuery,
  useListSuspendedUsersQuery,
  useApproveTrackMutation,
  useRejectTrackMutation,
  useApprovePlaceMutation,
  useRejectPlaceMutation,
  useDismissReportMutation,
  useRemoveReportedContentMutation,
  useSuspendUserMutation,
  useRestoreUserMutation,
  useGetMyStatisticsQuery,
  useExportMyDataQuery,
  useGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useListFollowedUsersQuery,
  useListFollowersQuery,
  useListBlockedUsersQuery,
  useFindUsersByPhoneMutation,
  useGetUserQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateVerificationMutation,
  useGetVerificationQuery,
  useRefreshTokensMutation,
  useSignOutMutation,
  useListDevicesQuery,
  useRevokeDeviceMutation,
  useListRegionsQuery,
} = injectedRtkApi;
