import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import { useColors } from "@/components/ui/stage";

import type { Canvas, Drawing } from "../drawing";

const FONT_SIZE = 13;

type Props = {
  /** What a screen reader says in the picture's place. */
  summary: string;
  className: string;
  draw(canvas: Canvas): Drawing;
};

/** Draws a chart at whatever size the layout leaves for it. */
export function Chart({ summary, className, draw }: Props): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { shapes } = draw({ ...size, fontSize: FONT_SIZE });

  // `onLayout` comes a frame late, which would show the chart's panel empty at first.
  const frame = useRef<View>(null);
  useLayoutEffect(() => {
    const box = frame.current?.getBoundingClientRect();
    if (box) setSize({ width: box.width, height: box.height });
  }, []);

  return (
    <View
      ref={frame}
      accessible
      role="img"
      aria-label={summary}
      className={className}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <Svg {...size} style={{ position: "absolute" }}>
        {shapes.map((shape, index) =>
          shape.kind === "path" ? (
            <Path
              key={index}
              d={shape.d}
              fill={shape.fill ? colors[shape.fill] : "none"}
              stroke={shape.stroke ? colors[shape.stroke] : "none"}
              strokeWidth={shape.strokeWidth ?? 1}
              strokeDasharray={shape.dash}
              strokeLinejoin="round"
              strokeLinecap={shape.dash ? "butt" : "round"}
            />
          ) : (
            <Text
              key={index}
              x={shape.x}
              y={shape.y}
              fill={colors[shape.fill]}
              textAnchor={shape.anchor}
              fontFamily="IBMPlexMono_400Regular"
              fontSize={FONT_SIZE}
            >
              {shape.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
}
