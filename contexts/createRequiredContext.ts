import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
