export type Unsubscribe = () => void;

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
