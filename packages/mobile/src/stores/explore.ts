// The Points of Interest auto-announce state.
export interface ExploreState {
  isAutoAnnounceOn: boolean;
}

export const INITIAL_EXPLORE_STATE: ExploreState = { isAutoAnnounceOn: false };
