from sunslate.plans.models import PlanShare, SharePermission
from tests.support.factories import save_record


def create_plan_share(plan, recipient, permission=SharePermission.VIEW):
    return save_record(
        PlanShare,
        {
            "plan_id": plan.id,
            "from_id": plan.owner_id,
            "to_id": recipient.id,
            "permission": permission,
        },
    )
