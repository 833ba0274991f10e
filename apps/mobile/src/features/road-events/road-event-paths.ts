import type { Href } from 'expo-router';

export function getRoadEventHref(id: string): Href {
  return { pathname: '/road-events/[id]', params: { id } };
}
