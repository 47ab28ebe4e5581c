import type { Attendance } from '@nabura/domain/events';

import { eventsApi } from './eventsApi';
import { feedApi } from './feedApi';
import { listPagedItems } from './paging';
import type { PagedData } from './paging';
import type { AppThunk } from './store';

/** Writes `attendance` to every cached copy of the event. */
export function updateCachedAttendance(eventId: string, attendance: Partial<Attendance>): AppThunk {
  function updateList(list: PagedData<{ id: string }>) {
    const event = listPagedItems(list).find(item => item.id === eventId);
    if (event) {
      Object.assign(event, attendance);
    }
  }

  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = eventsApi.util;

    dispatch(updateQueryData('getEvent', eventId, event => Object.assign(event, attendance)));
    for (const source of selectCachedArgsForQuery(getState(), 'listEvents')) {
      dispatch(updateQueryData('listEvents', source, updateList));
    }
    for (const type of feedApi.util.selectCachedArgsForQuery(getState(), 'getFeed')) {
      dispatch(feedApi.util.updateQueryData('getFeed', type, updateList));
    }
  };
}
