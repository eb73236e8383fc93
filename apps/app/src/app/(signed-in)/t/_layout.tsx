// With this layout, `[teamId]` is a route of its own, which is when the router tells one team from another.
export { PlainStack as default } from '@/features/shell/PlainStack';
