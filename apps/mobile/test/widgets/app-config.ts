import appConfig from '../../app.json';

type WidgetPlugin = [name: string, options: { widgets: { name: string }[] }];

/** The sorted names of the widgets that app.json passes to `pluginName`. */
export function listConfiguredWidgets(pluginName: string) {
  const [, options] = appConfig.expo.plugins.find(
    ([name]) => name === pluginName
  ) as unknown as WidgetPlugin;
  return options.widgets.map(({ name }) => name).sort();
}
