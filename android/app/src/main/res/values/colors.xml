<resources>
    <color name="accent">#0E7466</color>
    <color name="canvas">#F4F5F4</color>
    <color name="ink">#0B1F2E</color>
    <color name="leaf">#7FD6C4</color>
</resources>
