/** A value that changes too often for the persisted store. It fits `useSyncExternalStore`. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
