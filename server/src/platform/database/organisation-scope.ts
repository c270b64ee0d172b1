/**
 * Confines queries to one organisation. Every table that a query reads, joins, updates or deletes
 * from gets `org_id = …`, in subqueries too, so that no query can forget it.
 */
import {
  AliasNode,
  AndNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  ParensNode,
  sql,
  TableNode,
  WhereNode,
  type DeleteQueryNode,
  type JoinNode,
  type KyselyPlugin,
  type OperationNode,
  type SelectQueryNode,
  type UpdateQueryNode,
} from 'kysely';

const SHARED_TABLES = new Set(['accounts', 'sign_in_codes', 'sessions']);

class OrganisationScope extends OperationNodeTransformer {
  readonly #orgId: string;

  constructor(orgId: string) {
    super();
    this.#orgId = orgId;
  }

  protected override transformSelectQuery(node: SelectQueryNode): SelectQueryNode {
    return this.#confine(super.transformSelectQuery(node), node.from?.froms ?? []);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode): UpdateQueryNode {
    const sources = [node.table ?? [], node.from?.froms ?? []].flat();
    return this.#confine(super.transformUpdateQuery(node), sources);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode): DeleteQueryNode {
    const sources = [...node.from.froms, ...(node.using?.tables ?? [])];
    return this.#confine(super.transformDeleteQuery(node), sources);
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const condition = this.#narrow(join.on?.on, [node.table]);
    return { ...join, on: condition && OnNode.create(condition) };
  }

  #confine<Query extends { where?: WhereNode }>(
    query: Query,
    sources: readonly OperationNode[],
  ): Query {
    const condition = this.#narrow(query.where?.where, sources);
    return { ...query, where: condition && WhereNode.create(condition) };
  }

  #narrow(
    own: OperationNode | undefined,
    sources: readonly OperationNode[],
  ): OperationNode | undefined {
    const conditions = sources.flatMap((source) => this.#conditionFor(source) ?? []);
    if (own) conditions.push(ParensNode.create(own));
    return conditions.length > 0 ? conditions.reduce((all, one) => AndNode.create(all, one)) : own;
  }

  #conditionFor(source: OperationNode): OperationNode | undefined {
    const [table, alias] = AliasNode.is(source) ? [source.node, source.alias] : [source];
    if (!TableNode.is(table)) return undefined;
    const { name } = table.table.identifier;
    if (SHARED_TABLES.has(name)) return undefined;
    const qualifier = alias && IdentifierNode.is(alias) ? alias.name : name;
    const column = sql.id(qualifier, name === 'organisations' ? 'id' : 'org_id');
    return sql`${column} = ${this.#orgId}`.toOperationNode();
  }
}

export function organisationScope(orgId: string): KyselyPlugin {
  const scope = new OrganisationScope(orgId);
  return {
    transformQuery: ({ node }) => scope.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
