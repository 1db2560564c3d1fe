/** The screens that tiles and menus lead to. Their text is under `tool` in the locale files. */
export const TOOLS = {
  calculator: { route: '/results/current', icon: 'calculator', tone: 'brand' },
  obligation: { route: '/obligation', icon: 'people', tone: 'success' },
  compare: { route: '/compare', icon: 'stats-chart', tone: 'warning' },
  checklist: { route: '/checklist', icon: 'document-text', tone: 'brand' },
  rejection: { route: '/rejections/new', icon: 'mail-open', tone: 'danger' },
  whatIf: { route: '/what-if', icon: 'trending-up', tone: 'success' },
  counterSheet: { route: '/visit/sheet', icon: 'print', tone: 'brand' },
  overview: { route: '/households/overview', icon: 'footsteps', tone: 'brand' },
} as const;

export type ToolName = keyof typeof TOOLS;
