import {
  RASTER_LINE_HEIGHT_DOTS,
  splitLineBitmaps,
  type LineBitmap,
  type TextRasterizer,
} from '@counterfoil/domain/thermal';
import UPNG from '@pdf-lib/upng';
import {Buffer} from 'buffer';
import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Svg, {Rect, Text, TSpan} from 'react-native-svg';

const FONT_SIZE_DOTS = 22;
const BASELINE_DOTS = 23;
/** Bounds the memory of one captured image. */
const LINES_PER_IMAGE = 24;
const CAPTURE_TIMEOUT_MS = 5000;

interface Capture {
  id: number;
  texts: string[];
  widthDots: number;
  onCaptured: (base64Png: string) => void;
}

const TextRasterizerContext = createContext<TextRasterizer>(async () => []);

export function useTextRasterizer(): TextRasterizer {
  return use(TextRasterizerContext);
}

function decodeLineBitmaps(base64Png: string): LineBitmap[] {
  const image = UPNG.decode(
    new Uint8Array(Buffer.from(base64Png, 'base64')).buffer,
  );
  return UPNG.toRGBA8(image).flatMap(frame =>
    splitLineBitmaps(new Uint8Array(frame), image.width),
  );
}

function CaptureView({texts, widthDots, onCaptured}: Capture): ReactElement {
  const svgRef = useRef<Svg>(null);
  const size = {
    width: widthDots,
    height: texts.length * RASTER_LINE_HEIGHT_DOTS,
  };
  return (
    <View
      aria-hidden
      style={styles.capture}
      onLayout={() => svgRef.current?.toDataURL(onCaptured, size)}>
      <Svg
        ref={svgRef}
        width={Math.ceil(size.width / PixelRatio.get())}
        height={Math.ceil(size.height / PixelRatio.get())}
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="none">
        <Rect {...size} fill="white" />
        {texts.map((text, index) => (
          <Text
            key={text}
            y={index * RASTER_LINE_HEIGHT_DOTS + BASELINE_DOTS}
            fontFamily="sans-serif"
            fontSize={FONT_SIZE_DOTS}
            fill="black">
            {/* With inlineSize, Android shapes the whole line. Without it, conjuncts break apart. */}
            <TSpan inlineSize={widthDots}>{text}</TSpan>
          </Text>
        ))}
      </Svg>
    </View>
  );
}

/** Draws text in an invisible view with the phone's own fonts, so that a thermal printer can print any script. */
export function TextRasterizerProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [captures, setCaptures] = useState<Capture[]>([]);
  const lastId = useRef(0);

  const rasterize = useCallback<TextRasterizer>(async (allTexts, widthDots) => {
    function capturePng(texts: string[]): Promise<string> {
      lastId.current += 1;
      const id = lastId.current;
      let timer: ReturnType<typeof setTimeout>;
      return new Promise<string>((onCaptured, reject) => {
        timer = setTimeout(
          () =>
            reject(
              new Error(
                `toDataURL did not answer within ${CAPTURE_TIMEOUT_MS} ms`,
              ),
            ),
          CAPTURE_TIMEOUT_MS,
        );
        setCaptures(current => [
          ...current,
          {id, texts, widthDots, onCaptured},
        ]);
      }).finally(() => {
        clearTimeout(timer);
        setCaptures(current => current.filter(capture => capture.id !== id));
      });
    }

    const bitmaps: LineBitmap[] = [];
    for (let start = 0; start < allTexts.length; start += LINES_PER_IMAGE) {
      const png = await capturePng(
        allTexts.slice(start, start + LINES_PER_IMAGE),
      );
      bitmaps.push(...decodeLineBitmaps(png));
    }
    return bitmaps;
  }, []);

  return (
    <TextRasterizerContext value={rasterize}>
      {captures.map(capture => (
        <CaptureView key={capture.id} {...capture} />
      ))}
      {children}
    </TextRasterizerContext>
  );
}

const styles = StyleSheet.create({
  // Android captures only a view that it has drawn, so this one lies behind the screens instead of off screen.
  capture: {position: 'absolute', pointerEvents: 'none'},
});
