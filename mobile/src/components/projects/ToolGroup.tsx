import { Fragment } from 'react';

import type { Tone } from '../../styles/palettes';
import { Divider } from '../common/Divider';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';

export interface Tool {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

interface ToolGroupProps {
  title: string;
  /** An entry may be false, so that a permission check can guard it with `&&`. */
  tools: (Tool | false)[];
}

export function ToolGroup({ title, tools }: ToolGroupProps) {
  return (
    <Section title={title}>
      <SurfaceCard>
        {tools
          .filter(tool => tool !== false)
          .map(({ icon, tone, ...rowProps }, index) => (
            <Fragment key={rowProps.title}>
              {index > 0 && <Divider />}
              <ListRow leading={<IconTile icon={icon} tone={tone} size={40} />} {...rowProps} />
            </Fragment>
          ))}
      </SurfaceCard>
    </Section>
  );
}
