export type Section = 'today' | 'list' | 'team' | 'goals' | 'reports' | 'inbox' | 'settings';

export const pathTo = (teamId: string, section: Section | 'items' | 'members', id?: string): string =>
  `/t/${teamId}/${section}${id ? `/${id}` : ''}`;
