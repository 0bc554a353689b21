export type RouteParams = {
  FirstRun: undefined;
  Main: undefined;
  QuakeDetail: { quakeId: string };
  Filter: undefined;
  WatchEditor: undefined;
  Settings: undefined;
};
