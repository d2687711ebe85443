<!-- Written by `npm run generate:icons`. -->
<resources>
    <color name="background">#FBF9F6</color>
    <color name="primary">#12706F</color>
    <color name="ic_launcher_background">#12706F</color>
</resources>
