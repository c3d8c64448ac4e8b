/** What the rules need to know about a team, from the records that the change feed carries. */
export function teamFacts({ team, members, categories, locations }, zone) {
  return {
    id: team.id,
    closedFrom: team.closedFrom,
    closedUntil: team.closedUntil,
    zone,
    memberIds: new Set(members.map((member) => member.userId)),
    ownerIds: members.filter((member) => member.role === 'owner').map((member) => member.userId),
    categoryIds: new Set(categories.map((category) => category.id)),
    locationIds: new Set(locations.map((location) => location.id)),
  };
}

export const isOwner = ({ team, actorId }) => team.ownerIds.includes(actorId);
