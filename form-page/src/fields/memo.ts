import { Component, type ComponentChildren, type ComponentClass } from 'preact';

/** Draws again only when a property has changed. Preact's own `memo` would bring in all of preact/compat. */
export function memo<Props extends object>(
  draw: (props: Props) => ComponentChildren,
): ComponentClass<Props> {
  return class extends Component<Props> {
    override shouldComponentUpdate(next: Props): boolean {
      return (Object.keys(next) as (keyof Props)[]).some((name) => next[name] !== this.props[name]);
    }

    override render(): ComponentChildren {
      return draw(this.props);
    }
  };
}
