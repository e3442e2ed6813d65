import { useState } from 'react';
import { Card, RowGroup } from '../../src/components/Card';
import { ChoiceField } from '../../src/components/form/ChoiceField';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { SwitchRow } from '../../src/components/SwitchRow';
import { useApp } from '../../src/stores/appCore';
import { refreshEntitlement } from '../../src/stores/subscription/entitlementStore';
import type { BillingSwitches } from '../billing-fake';
import { devServices } from '../devServices';

const PURCHASE_ENDINGS = [
  { value: 'succeeds', label: 'Başarılı olur' },
  { value: 'refused', label: 'Reddedilir' },
  { value: 'cancelled', label: 'Vazgeçilir' },
  { value: 'pending', label: 'Onay bekler' },
] as const;

/** What a store can do to a purchase. */
export function BillingControls() {
  const app = useApp();
  const { billing } = devServices;
  const [switches, setSwitches] = useState({ ...billing.switches });

  function change(fields: Partial<BillingSwitches>) {
    Object.assign(billing.switches, fields);
    setSwitches({ ...billing.switches });
    void refreshEntitlement(app);
  }

  async function sell() {
    await billing.sellOutsideTheApp('monthly');
    setSwitches({ ...billing.switches });
  }

  return (
    <>
      <SectionHeader title="Sahte mağaza" />
      <Card>
        <ChoiceField
          label="Satın alma"
          options={PURCHASE_ENDINGS}
          value={switches.purchase}
          onChange={(purchase) => change({ purchase })}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title="Mağaza çevrimdışı"
          value={switches.offline}
          onChange={(offline) => change({ offline })}
        />
        <SwitchRow title="Mağaza yavaş" value={switches.slow} onChange={(slow) => change({ slow })} />
        <SwitchRow
          title="Abonelik sona erdi"
          value={switches.expired}
          onChange={(expired) => change({ expired })}
        />
        <ListRow
          icon="card"
          title="Uygulama dışında abone ol"
          subtitle="Bekleyen ödemenin onaylanması gibi; aylık plan"
          onPress={sell}
        />
      </RowGroup>
    </>
  );
}
