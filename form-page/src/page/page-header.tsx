import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { ComponentChildren, VNode } from 'preact';

export function PageHeader({
  organisation,
  children,
}: Partial<Pick<PublicForm, 'organisation'>> & { children?: ComponentChildren }): VNode {
  return (
    <header>
      <strong>
        {organisation?.logoPath && <img src={organisation.logoPath} alt="" />}
        {organisation?.name}
      </strong>
      {children}
    </header>
  );
}
