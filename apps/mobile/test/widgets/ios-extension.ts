/**
 * Replaces the Swift half of expo-widgets. Layouts run as they do on a phone:
 * as compiled strings, in the library's own JavaScript runtime for widgets.
 */

type Props = Record<string, unknown>;

export interface LayoutNode {
  type: string;
  props: Props;
}

interface TimelineEntry {
  timestamp: number;
  props: Props;
}

interface WidgetRuntime {
  __expoWidgetLayout: unknown;
  __expoWidgetRender(props: Props, environment: Props): unknown;
  __expoWidgetHandlePress(props: Props, environment: Props): Props | undefined;
}

/** The substitutions that expo-widgets' metro.config.js makes for its runtime. */
const RUNTIME_STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};
const EMPTY_MODULES = [
  'react-native-worklets',
  'react-native/Libraries/Components/TextInput/TextInputState',
  'react-native/Libraries/Image/AssetSourceResolver',
];

const ENVIRONMENT = { colorScheme: 'light', widgetRenderingMode: 'fullColor' };

const layouts = new Map<string, string>();
const listeners = new Set<() => void>();
export const timelines = new Map<string, TimelineEntry[]>();
export const activities = new Set<NativeLiveActivity>();

class NativeWidget {
  constructor(
    readonly name: string,
    layout: string
  ) {
    layouts.set(name, layout);
  }
  updateTimeline(entries: TimelineEntry[]) {
    timelines.set(this.name, entries);
  }
  async getTimeline() {
    return timelines.get(this.name) ?? [];
  }
}

class NativeLiveActivity {
  constructor(
    public props: string,
    public staleDate?: number
  ) {}
  async update(props: string, staleDate?: number) {
    this.props = props;
    this.staleDate = staleDate;
  }
  async end() {
    activities.delete(this);
  }
}

class NativeLiveActivityFactory {
  constructor(name: string, layout: string) {
    layouts.set(name, layout);
  }
  start(props: string, _url?: string, staleDate?: number) {
    const activity = new NativeLiveActivity(props, staleDate);
    activities.add(activity);
    return activity;
  }
  getInstances() {
    return [...activities];
  }
}

export const nativeModule = {
  Widget: NativeWidget,
  LiveActivityFactory: NativeLiveActivityFactory,
  addListener(_eventName: string, listener: () => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function loadWidgetRuntime() {
  jest.resetModules();
  for (const [moduleName, stub] of Object.entries(RUNTIME_STUBS)) {
    jest.doMock(moduleName, () =>
      jest.requireActual(`expo-widgets/bundle/${stub}`)
    );
  }
  for (const moduleName of EMPTY_MODULES) jest.doMock(moduleName, () => ({}));
  jest.requireActual('expo-widgets/bundle');
}

export function resetExtension() {
  for (const collection of [layouts, listeners, timelines, activities])
    collection.clear();
}

function loadLayout(name: string) {
  const runtime = globalThis as unknown as WidgetRuntime;
  runtime.__expoWidgetLayout = new Function(`return (${layouts.get(name)})`)();
  return runtime;
}

function flattenNodes(tree: unknown): LayoutNode[] {
  if (Array.isArray(tree)) return tree.flatMap(flattenNodes);
  if (!tree) return [];
  const node = tree as LayoutNode;
  return [node, ...flattenNodes(node.props.children)];
}

export function renderEntry(
  name: string,
  entryIndex = 0,
  environment: Props = {}
) {
  const props = timelines.get(name)?.[entryIndex]?.props ?? {};
  return flattenNodes(
    loadLayout(name).__expoWidgetRender(props, {
      ...ENVIRONMENT,
      ...environment,
    })
  );
}

export function renderActivityBanner(name: string, environment: Props = {}) {
  const [activity] = activities;
  const layout = loadLayout(name).__expoWidgetRender(
    JSON.parse(activity!.props),
    environment
  );
  return flattenNodes((layout as { banner: unknown }).banner);
}

/** Does what `WidgetUserInteraction.perform` does in AppIntent.swift. */
export function pressButton(name: string, entryIndex: number, target: string) {
  const entry = timelines.get(name)![entryIndex]!;
  const newProps = loadLayout(name).__expoWidgetHandlePress(entry.props, {
    ...ENVIRONMENT,
    target,
  });
  entry.props = { ...entry.props, ...newProps };
  listeners.forEach((listener) => listener());
}
