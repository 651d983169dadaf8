// Adds and withdraws the notices that wait to be spoken.
import type { Notice, Walk } from './walk';

export function removeNotices(walk: Walk, ...removed: Notice[]): Walk {
  return {
    ...walk,
    notices: walk.notices.filter(notice => !removed.includes(notice)),
  };
}

export function addNotice(walk: Walk, notice: Notice): Walk {
  if (walk.notices.includes(notice)) return walk;
  return { ...walk, notices: [...walk.notices, notice] };
}

/** Announces a change of state, unless the user never heard of the state that it ends. */
export function reverseNotice(walk: Walk, ended: Notice, begun: Notice): Walk {
  const isUnheard =
    walk.notices.includes(ended) && walk.speaking?.announcement.kind !== ended;
  const remaining = removeNotices(walk, ended);
  return isUnheard ? remaining : addNotice(remaining, begun);
}
