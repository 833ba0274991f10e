import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

export const PortalChildrenContext = createContext<ReactNode>(null);
const PortalSetterContext = createContext<(children: ReactNode) => void>(() => undefined);

/** Connects one `MapPortal` to the `BaseMap` among `children`. */
export function MapPortalProvider({ children }: PropsWithChildren) {
  const [portalChildren, setPortalChildren] = useState<ReactNode>(null);
  return (
    <PortalSetterContext value={setPortalChildren}>
      <PortalChildrenContext value={portalChildren}>{children}</PortalChildrenContext>
    </PortalSetterContext>
  );
}

/** Renders `children` inside the map, since a `Marker` works only as its descendant. */
export function MapPortal({ children }: PropsWithChildren) {
  const setPortalChildren = use(PortalSetterContext);
  useEffect(() => {
    setPortalChildren(children);
    return () => setPortalChildren(null);
  }, [setPortalChildren, children]);
  return null;
}
