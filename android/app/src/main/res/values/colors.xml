<resources>
    <color name="brand_ink">#1A1A2E</color>
    <color name="splash_background">#FFF9C4</color>
</resources>
