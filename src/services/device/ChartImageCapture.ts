/** `ViewInstance` is React Native's `View`, which this directory does not import. */
export interface ChartImageCapture<ViewInstance> {
  /**
   * Saves a PNG of `view` under `FileSystem.cacheDirectory` and resolves to its path. Android
   * needs `collapsable={false}` on the view.
   */
  captureView(view: ViewInstance): Promise<string>;
}
